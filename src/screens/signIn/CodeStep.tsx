import { modelName } from 'expo-device';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { readData } from '../../api/client';
import { useApi } from '../../state/hooks';
import { useSession } from '../../state/useSession';
import { Button, Card, FormScreen, showToast, Text, TextField, useFormat, useHardwareBack, useNow } from '../../ui';
import { translateSignInError, useSendCode } from './useSendCode';

const CODE_LENGTH = 6;
const RESEND_DELAY_SEC = 30;

export function CodeStep({ email, onBack }: { email: string; onBack: () => void }) {
  const { t } = useTranslation('auth');
  const api = useApi();
  const session = useSession();
  const sendCode = useSendCode();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isRunning, setIsRunning] = useState(false);
  const [sentAt, setSentAt] = useState(Date.now);
  useHardwareBack(onBack);

  async function runRequest(request: () => Promise<void>): Promise<void> {
    if (isRunning) return;
    setIsRunning(true);
    setErrorMessage(undefined);
    try {
      await request();
    } catch (error) {
      setErrorMessage(translateSignInError(error));
    } finally {
      setIsRunning(false);
    }
  }

  function verifyCode(digits: string): void {
    if (digits.length < CODE_LENGTH) return setErrorMessage(t('code.incomplete'));
    void runRequest(async () => {
      const body = { email, code: digits, deviceName: modelName ?? undefined };
      const { token, account } = await readData(api.POST('/auth/verify', { body }));
      await session.signIn({ token, accountId: account.id });
    });
  }

  function resendCode(): void {
    void runRequest(async () => {
      await sendCode(email);
      setCode('');
      setSentAt(Date.now());
      showToast({ message: t('code.resent'), tone: 'success' });
    });
  }

  function changeCode(text: string): void {
    const digits = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    if (digits === code) return;
    setCode(digits);
    setErrorMessage(undefined);
    if (digits.length === CODE_LENGTH) verifyCode(digits);
  }

  return (
    <FormScreen
      title={t('code.title')}
      onBack={onBack}
      footer={<Button label={t('code.submit')} loading={isRunning} onPress={() => verifyCode(code)} />}
    >
      <Card>
        <Text>{t('code.help', { email })}</Text>
        <TextField
          autoFocus
          label={t('code.label')}
          value={code}
          error={errorMessage}
          inputMode="numeric"
          autoComplete="one-time-code"
          returnKeyType="done"
          inputStyle={styles.code}
          onChangeText={changeCode}
          onSubmitEditing={() => verifyCode(code)}
        />
        <ResendButton key={sentAt} sentAt={sentAt} onPress={resendCode} />
      </Card>
      <Button label={t('code.changeEmail')} variant="text" onPress={onBack} />
    </FormScreen>
  );
}

function ResendButton({ sentAt, onPress }: { sentAt: number; onPress: () => void }) {
  const { t } = useTranslation('auth');
  const format = useFormat();
  const remainingSec = RESEND_DELAY_SEC - Math.round((useNow(1000) - sentAt) / 1000);
  const isWaiting = remainingSec > 0;
  return (
    <Button
      label={isWaiting ? t('code.resendIn', { time: format.clock(remainingSec) }) : t('code.resend')}
      variant="tonal"
      disabled={isWaiting}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  code: {
    minHeight: 60,
    fontSize: 28,
    fontWeight: '700',
    letterSpacing: 10,
    textAlign: 'center',
    fontVariant: ['tabular-nums'],
  },
});
