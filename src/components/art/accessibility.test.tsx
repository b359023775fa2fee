import { render, screen } from '@testing-library/react-native';

import { Avatar, LeafDrawing, TreePortrait } from '.';

describe.each([
  ['Avatar', (props: { accessibilityLabel?: string }) => <Avatar userId="user-1" {...props} />],
  [
    'LeafDrawing',
    (props: { accessibilityLabel?: string }) => <LeafDrawing leafType="ash" {...props} />,
  ],
  [
    'TreePortrait',
    (props: { accessibilityLabel?: string }) => (
      <TreePortrait crownForm={null} hasBackdrop size={56} {...props} />
    ),
  ],
])('%s', (_name, Art) => {
  it('is announced as an image when it has an accessibilityLabel', () => {
    render(<Art accessibilityLabel="Common ash" />);

    expect(screen.getByRole('img', { name: 'Common ash' })).toBeOnTheScreen();
  });

  it('is hidden from screen readers without an accessibilityLabel', () => {
    render(<Art />);

    expect(screen.toJSON()).toMatchObject({ props: { 'aria-hidden': true } });
  });
});
