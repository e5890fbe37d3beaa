import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Plan } from '../../services/billing';
import { Card, Column, createStyles, Icon, radii, spacing, StatusChip, Text, Touchable, useFormat } from '../../ui';

type PlanPickerProps = { plans: Plan[]; selectedId: Plan['id']; onSelect: (planId: Plan['id']) => void };

const getMonthlyCents = (plan: Plan): number => plan.priceCents / plan.monthCount;

export function PlanPicker({ plans, selectedId, onSelect }: PlanPickerProps) {
  const { t } = useTranslation('subscription');
  const styles = useStyles();
  const format = useFormat();
  const highestMonthlyCents = Math.max(...plans.map(getMonthlyCents));
  return (
    <Card title={t('plansTitle')}>
      <View role="radiogroup" aria-label={t('plansTitle')} style={styles.plans}>
        {plans.map((plan) => {
          const isSelected = plan.id === selectedId;
          const savingPercent = Math.floor(100 - (100 * getMonthlyCents(plan)) / highestMonthlyCents);
          return (
            <Touchable
              key={plan.id}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onSelect(plan.id)}
              style={[styles.plan, isSelected && styles.selectedPlan]}
            >
              <Icon name={isSelected ? 'done' : 'checkboxEmpty'} size={24} color={isSelected ? 'accent' : 'outline'} />
              <View style={styles.name}>
                <Text variant="headline">{t(`plans.${plan.id}`)}</Text>
                <Text variant="caption" color="onSurfaceVariant">
                  {t('perMonth', { amount: format.money(getMonthlyCents(plan)) })}
                </Text>
              </View>
              <Column gap="xs" style={styles.price}>
                <Text variant="headline" tabular>
                  {format.money(plan.priceCents)}
                </Text>
                {savingPercent > 0 && (
                  <StatusChip tone="success" label={t('saving', { percent: `${savingPercent}%` })} />
                )}
              </Column>
            </Touchable>
          );
        })}
      </View>
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  plans: { gap: spacing.sm },
  plan: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: 2,
    borderColor: colors.divider,
    borderRadius: radii.card,
  },
  selectedPlan: { borderColor: colors.accent },
  name: { flex: 1 },
  price: { alignItems: 'flex-end' },
}));
