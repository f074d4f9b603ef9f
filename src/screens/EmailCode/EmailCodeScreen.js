import MailOpen from 'lucide-react-native/icons/mail-open';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Column } from '../../components/Column';
import { HexagonBadge } from '../../components/HexagonBadge';
import { StackScreen } from '../../components/screen/StackScreen';
import { ErrorNotice } from '../../components/states/ErrorNotice';
import { Text } from '../../components/Text';
import { useSignIn } from '../../data/useSignIn';
import { HeroScope } from '../../theme/ThemeProvider';
import { useIsCompactWidth } from '../../theme/useIsCompactWidth';
import { CODE_LENGTH, CodeInput } from './CodeInput';
import { ResendCodeButton } from './ResendCodeButton';

export function EmailCodeScreen({ route }) {
  const { t } = useTranslation('account');
  const isCompactWidth = useIsCompactWidth();
  const [code, setCode] = useState('');
  const [submitCredentials, { isLoading, error, reset }] = useSignIn();

  const { email } = route.params;
  const isCodeInvalid = error?.code === 'INVALID_CODE';

  async function submitCode(completeCode) {
    const result = await submitCredentials({ provider: 'email', email, code: completeCode });
    if (result.error?.code === 'INVALID_CODE') {
      setCode('');
    }
  }

  function changeCode(nextCode) {
    // A read-only input would close the keyboard, so input is ignored instead.
    if (isLoading) {
      return;
    }
    reset();
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH) {
      submitCode(nextCode);
    }
  }

  return (
    <HeroScope>
      <StackScreen>
        <Column gap="xl">
          <Column gap="sm">
            {!isCompactWidth && (
              <Column align="center">
                <HexagonBadge icon={MailOpen} size={64} />
              </Column>
            )}
            <Text align="center" variant="title" role="heading">
              {t('emailCode.title')}
            </Text>
            <Column gap="none">
              <Text align="center" color="textSecondary">
                {t('emailCode.message')}
              </Text>
              <Text align="center" weight="semiBold">
                {email}
              </Text>
            </Column>
          </Column>
          <CodeInput
            code={code}
            error={isCodeInvalid ? error.message : undefined}
            onChange={changeCode}
          />
        </Column>
        {!isCodeInvalid && <ErrorNotice error={error} onRetry={() => submitCode(code)} />}
        {isLoading && <Button variant="ghost" label={t('emailCode.checking')} isBusy />}
        {!isLoading && !error && (
          <Text align="center" variant="secondary">
            {t('emailCode.hint')}
          </Text>
        )}
        <ResendCodeButton email={email} onSent={() => changeCode('')} />
      </StackScreen>
    </HeroScope>
  );
}
