import { createPermissionService } from './permissionService';

function createService(permission: { granted: boolean; canAskAgain: boolean }) {
  const showPrompt = jest.fn(async () => {});
  return { service: createPermissionService(async () => permission, showPrompt), showPrompt };
}

it.each([
  [{ granted: true, canAskAgain: false }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('reads %o as %s', async (permission, expectedStatus) => {
  expect(await createService(permission).service.getPermission()).toBe(expectedStatus);
});

it('stays denied after a refusal that Android would let it ask about again', async () => {
  const { service } = createService({ granted: false, canAskAgain: true });
  await service.requestPermission();
  expect(await service.getPermission()).toBe('denied');
});

it('sees a permission that was granted in the system settings after a refusal', async () => {
  const permission = { granted: false, canAskAgain: true };
  const { service } = createService(permission);
  await service.requestPermission();
  permission.granted = true;
  expect(await service.getPermission()).toBe('granted');
});

it('shows one prompt for concurrent requests', async () => {
  const { service, showPrompt } = createService({ granted: false, canAskAgain: true });
  await Promise.all([service.requestPermission(), service.requestPermission()]);
  expect(showPrompt).toHaveBeenCalledTimes(1);
});
