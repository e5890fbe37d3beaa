import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** Rules about the outline of a web document. A phone screen has no landmarks, heading levels or document title. */
const DOCUMENT_RULES = ['document-title', 'landmark-one-main', 'page-has-heading-one', 'region'];

async function listViolations(builder: AxeBuilder): Promise<string[]> {
  const { violations } = await builder.analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

export function listScreenViolations(page: Page): Promise<string[]> {
  return listViolations(new AxeBuilder({ page }).setLegacyMode().disableRules(DOCUMENT_RULES));
}

export function listLinkPageViolations(page: Page): Promise<string[]> {
  return listViolations(new AxeBuilder({ page }).setLegacyMode());
}
