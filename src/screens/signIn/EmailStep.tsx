import { valibotResolver } from '@hookform/resolvers/valibot';
import { Image } from 'expo-image';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import * as v from 'valibot';

import { isEmailAddress } from '../../domain/clientDetails';
import { Button, Column, createStyles, FormTextField, radii, spacing, Text } from '../../ui';
import { translateSignInError, useSendCode } from './useSendCode';

/** Keeps the submit button, which is under the field, above the keyboard. */
const KEYBOARD_OFFSET = 110;

export function EmailStep({ defaultEmail, onCodeSent }: { defaultEmail: string; onCodeSent: (email: string) => void }) {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sendCode = useSendCode();
  const schema = v.object({
    email: v.pipe(v.string(), v.trim(), v.toLowerCase(), v.check(isEmailAddress, t('email.invalid'))),
  });
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: valibotResolver(schema),
    defaultValues: { email: defaultEmail },
  });

  const submit = handleSubmit(async ({ email }) => {
    try {
      await sendCode(email);
      onCodeSent(email);
    } catch (error) {
      setError('email', { message: translateSignInError(error) });
    }
  });

  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      bounces={false}
      keyboardShouldPersistTaps="handled"
      style={styles.screen}
      contentContainerStyle={styles.content}
    >
      <View style={[styles.hero, { paddingTop: insets.top + spacing.xl }]}>
        <Image source={require('../../../assets/splash-icon.png')} accessibilityLabel="" alt="" style={styles.logo} />
        <Text role="heading" variant="display" color="onPrimary">
          Oriste
        </Text>
        <Text variant="bodyLarge" color="onPrimaryVariant" align="center">
          {t('tagline')}
        </Text>
      </View>
      <Column gap="lg" style={[styles.form, { paddingBottom: insets.bottom + spacing.xl }]}>
        <Column gap="xs">
          <Text role="heading" variant="title">
            {t('email.title')}
          </Text>
          <Text color="onSurfaceVariant">{t('email.help')}</Text>
        </Column>
        <FormTextField
          control={control}
          name="email"
          label={t('email.label')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="send"
          onSubmitEditing={() => submit()}
        />
        <Button label={t('email.submit')} loading={formState.isSubmitting} onPress={submit} />
      </Column>
    </KeyboardAwareScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  content: { flexGrow: 1 },
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.xl + radii.sheet,
    backgroundColor: colors.primary,
  },
  logo: { width: 96, height: 96 },
  form: {
    marginTop: -radii.sheet,
    padding: spacing.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
}));
