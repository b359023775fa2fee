import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { requestSignInCode, verifySignInCode } from '@/api/auth';
import { useApiClient, useLanguage } from '@/hooks';
import { SignInContext } from '@/session/contexts';
import { useRequiredContext } from '@/utils/useRequiredContext';

export function useRequestCodeMutation() {
  const client = useApiClient();
  const language = useLanguage();
  return useMutation({ mutationFn: (email: string) => requestSignInCode(client, email, language) });
}

export function useVerifyCodeMutation(email: string) {
  const client = useApiClient();
  const signIn = useRequiredContext(SignInContext, 'SessionProvider');
  const tokenRef = useRef<string>(undefined);
  return useMutation({
    mutationFn: async (code: string) => {
      // A code is single use, so a retry after a failed `GET /me` must reuse the token.
      tokenRef.current ??= await verifySignInCode(client, email, code);
      await signIn(tokenRef.current);
    },
  });
}
