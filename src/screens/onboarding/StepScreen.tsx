import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles, FormScreen, radii, Row, spacing, Text, useHardwareBack } from '../../ui';

const STEPS = ['business', 'hours', 'reply', 'number', 'microphone', 'notifications'] as const;

export type Step = (typeof STEPS)[number];

type StepScreenProps = {
  step: Step;
  steps?: readonly Step[];
  help?: string;
  onBack?: () => void;
  footer: ReactNode;
  children: ReactNode;
};

export function StepScreen({ step, steps = STEPS, help, onBack, footer, children }: StepScreenProps) {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const stepIndex = steps.indexOf(step);
  useHardwareBack(onBack);
  return (
    <FormScreen
      kind={onBack ? 'stack' : 'tab'}
      title={t(`onboarding.${step}.title`)}
      subtitle={t('onboarding.progress', { step: stepIndex + 1, total: steps.length })}
      onBack={onBack}
      footer={footer}
    >
      <Row gap="xs" style={styles.inset}>
        {steps.map((name, index) => (
          <View key={name} style={[styles.segment, index <= stepIndex && styles.reachedSegment]} />
        ))}
      </Row>
      {!!help && (
        <Text color="onSurfaceVariant" style={styles.inset}>
          {help}
        </Text>
      )}
      {children}
    </FormScreen>
  );
}

const useStyles = createStyles((colors) => ({
  inset: { paddingHorizontal: spacing.xs },
  segment: { flex: 1, height: 4, borderRadius: radii.pill, backgroundColor: colors.outline, opacity: 0.3 },
  reachedSegment: { backgroundColor: colors.accent, opacity: 1 },
}));
