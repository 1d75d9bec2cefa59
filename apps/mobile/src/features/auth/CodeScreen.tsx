import { useMutation } from '@tanstack/react-query';
import { Redirect } from 'expo-router';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/errors';
import { ErrorBanner } from '@/components/ErrorBanner';
import { playErrorHaptic } from '@/components/haptics';
import { Spinner } from '@/components/Spinner';
import { getErrorMessage } from '@/i18n/errorMessages';

import { CodeInput } from './CodeInput';
import { useLastSignInStore } from './lastSignInStore';
import { ResendCode } from './ResendCode';
import { CODE_LENGTH, verifyCode } from './signInCode';
import { useSignInFlow } from './signInFlow';
import { SignInPage } from './SignInPage';
import { StepHeading } from './StepHeading';

function isCodeRefusal(error: unknown): boolean {
  return hasErrorCode(error, 'code_invalid', 'code_expired');
}

export function CodeScreen(): ReactElement {
  const { t } = useTranslation();
  const { continueSignIn } = useSignInFlow();
  const email = useLastSignInStore((lastSignIn) => lastSignIn.email);
  const [code, setCode] = useState('');
  const { mutate, reset, error, isPending, isSuccess } = useMutation({
    mutationFn: async (typedCode: string) => continueSignIn(await verifyCode(email, typedCode)),
    onError: (failure) => {
      playErrorHaptic();
      if (isCodeRefusal(failure)) setCode('');
    },
  });
  const isSigningIn = isPending || isSuccess;

  function changeCode(nextCode: string): void {
    if (isSigningIn) return;
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH) mutate(nextCode);
    else reset();
  }

  if (!email) return <Redirect href="/sign-in" />;
  return (
    <SignInPage leadingButton="back">
      <StepHeading
        icon={MailCheck}
        title={t('auth.code.title')}
        description={t('auth.code.description', { email })}
      />
      <CodeInput
        code={code}
        error={isCodeRefusal(error) ? getErrorMessage(error) : undefined}
        onChange={changeCode}
      />
      {!isCodeRefusal(error) && <ErrorBanner error={error} onRetry={() => mutate(code)} />}
      {isSigningIn ? <Spinner /> : <ResendCode onResent={() => changeCode('')} />}
    </SignInPage>
  );
}
