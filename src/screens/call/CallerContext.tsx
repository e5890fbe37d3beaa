import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { joinDetails } from '../../domain/text';
import { selectNextAppointment } from '../../state/appointments';
import { selectLastSummarizedCall } from '../../state/calls/selectors';
import { useAppSelector, useClientRows } from '../../state/hooks';
import { selectOpenQuote } from '../../state/quotes';
import { createStyles, Icon, radii, Row, spacing, Text, useFormat, useNow, type IconName } from '../../ui';

const VISIBLE_TASK_COUNT = 2;

/** What the technician needs to remember before speaking. Renders nothing for a client with no history. */
export function CallerContext({ clientId }: { clientId: string }) {
  const { t } = useTranslation(['calls', 'quotes']);
  const styles = useStyles();
  const format = useFormat();
  const lastCall = useAppSelector((state) => selectLastSummarizedCall(state, clientId));
  const now = useNow();
  const appointment = useAppSelector((state) => selectNextAppointment(state, clientId, now));
  const quote = useAppSelector((state) => selectOpenQuote(state, clientId));
  const openTasks = useClientRows('tasks', clientId)
    .filter((task) => !task.done)
    .sort((first, second) => (first.createdAt < second.createdAt ? 1 : -1));

  const lines: { icon: IconName; text: string }[] = [];
  if (appointment) {
    const text = joinDetails(format.relativeDayTime(appointment.startAt), appointment.address);
    lines.push({ icon: 'appointment', text });
  }
  if (quote) {
    const status = t(`quotes:status.${quote.status}`).toLowerCase();
    lines.push({
      icon: 'quoteOutline',
      text: t('context.quote', { amount: format.money(quote.grossTotalCents), status }),
    });
  }
  for (const task of openTasks.slice(0, VISIBLE_TASK_COUNT)) {
    lines.push(
      task.kind === 'callback'
        ? { icon: 'callMissed', text: t('context.callback') }
        : { icon: 'task', text: task.title },
    );
  }
  const hiddenTaskCount = openTasks.length - VISIBLE_TASK_COUNT;
  if (hiddenTaskCount > 0) lines.push({ icon: 'overflow', text: t('context.moreTasks', { count: hiddenTaskCount }) });

  if (!lastCall && lines.length === 0) return null;
  return (
    <View style={styles.card}>
      {lastCall && (
        <>
          <Row>
            <Icon name="summary" size={15} color="onPrimaryVariant" />
            <Text variant="caption" color="onPrimaryVariant" style={styles.text}>
              {t('context.lastCall', { time: format.relativeDayTime(lastCall.startedAt, { inline: true }) })}
            </Text>
          </Row>
          <Text color="onPrimary" numberOfLines={4}>
            {lastCall.summary}
          </Text>
        </>
      )}
      {lines.map(({ icon, text }, index) => (
        <Row key={index}>
          <Icon name={icon} size={17} color="onPrimaryVariant" />
          <Text color="onPrimaryVariant" numberOfLines={2} style={styles.text}>
            {text}
          </Text>
        </Row>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: { gap: spacing.sm, padding: spacing.lg, borderRadius: radii.card, backgroundColor: colors.callSurface },
  text: { flex: 1 },
}));
