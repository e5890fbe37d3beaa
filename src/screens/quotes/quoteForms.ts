import type { TFunction } from 'i18next';
import * as v from 'valibot';

import { formatDecimalInput, parseDecimalInput, type DecimalParseResult } from '../../domain/decimalInput';
import type { QuoteLine } from '../../state/quotes';
import type { Format } from '../../ui';

export const MAX_LINE_COUNT = 50;
export const MAX_DESCRIPTION_LENGTH = 300;
export const MAX_NOTES_LENGTH = 2000;
export const DEFAULT_VALID_DAYS = 30;
export const VAT_PRESETS = ['24', '13', '6', '0'].map((value) => ({ value, label: `${value}%` }));

export interface DecimalRule {
  scale: number;
  minFractionDigits?: number;
  min: number;
  max: number;
  formatValue: (value: number, format: Format) => string;
}

export const QUANTITY_RULE: DecimalRule = {
  scale: 3,
  min: 1,
  max: 10_000_000,
  formatValue: (value, format) => format.number(value / 1000),
};
export const PRICE_RULE: DecimalRule = {
  scale: 2,
  minFractionDigits: 2,
  min: 0,
  max: 100_000_000,
  formatValue: (value, format) => format.money(value),
};
const VAT_RATE_RULE: DecimalRule = {
  scale: 2,
  min: 0,
  max: 3000,
  formatValue: (value, format) => format.percent(value),
};

function getDecimalMark(format: Format): string {
  return format.number(0.5).charAt(1);
}

export function parseDecimalField(text: string, rule: DecimalRule, format: Format): DecimalParseResult {
  return parseDecimalInput(text, rule.scale, getDecimalMark(format));
}

export function formatDecimalField(value: number, rule: DecimalRule, format: Format): string {
  return formatDecimalInput(value, rule.scale, rule.minFractionDigits, getDecimalMark(format));
}

function createDecimalSchema(rule: DecimalRule, t: TFunction<'quotes'>, format: Format) {
  const { scale, min, max, formatValue } = rule;
  return v.pipe(
    v.string(),
    v.rawTransform(({ dataset, addIssue, NEVER }) => {
      const result = parseDecimalField(dataset.value, rule, format);
      switch (result.kind) {
        case 'valid':
          if (result.value >= min && result.value <= max) return result.value;
          addIssue({
            message: t('number.outOfRange', { min: formatValue(min, format), max: formatValue(max, format) }),
          });
          break;
        case 'ambiguous':
          addIssue({
            message: t('number.ambiguous', {
              grouped: formatValue(result.groupedValue, format),
              fractional: formatValue(result.fractionalValue, format),
            }),
          });
          break;
        case 'tooPrecise':
          addIssue({ message: t('number.tooPrecise', { scale }) });
          break;
        case 'invalid':
          addIssue({ message: t('number.invalid') });
      }
      return NEVER;
    }),
  );
}

export function createLineSchema(t: TFunction<'quotes'>, format: Format) {
  return v.object({
    description: v.pipe(v.string(), v.trim(), v.nonEmpty(t('line.descriptionRequired'))),
    quantityMilli: createDecimalSchema(QUANTITY_RULE, t, format),
    unitPriceCents: createDecimalSchema(PRICE_RULE, t, format),
    vatRateBps: createDecimalSchema(VAT_RATE_RULE, t, format),
  });
}

export type LineFormValues = v.InferInput<ReturnType<typeof createLineSchema>>;

/** A line whose price has not been entered yet. */
export type PartialLine = Omit<QuoteLine, 'unitPriceCents'> & { unitPriceCents?: number };

export function toLineFormValues(line: PartialLine, format: Format): LineFormValues {
  const { unitPriceCents } = line;
  return {
    description: line.description,
    quantityMilli: formatDecimalField(line.quantityMilli, QUANTITY_RULE, format),
    unitPriceCents: unitPriceCents === undefined ? '' : formatDecimalField(unitPriceCents, PRICE_RULE, format),
    vatRateBps: formatDecimalField(line.vatRateBps, VAT_RATE_RULE, format),
  };
}

export function createQuoteSchema(t: TFunction<'quotes'>) {
  const validDaysError = t('editor.validDaysInvalid');
  return v.object({
    lines: v.pipe(v.array(v.custom<QuoteLine>(() => true)), v.nonEmpty(t('editor.linesRequired'))),
    validDays: v.pipe(
      v.string(),
      v.transform(Number),
      v.integer(validDaysError),
      v.minValue(1, validDaysError),
      v.maxValue(365, validDaysError),
    ),
    notes: v.pipe(v.string(), v.trim()),
  });
}

export type QuoteContent = v.InferOutput<ReturnType<typeof createQuoteSchema>>;
