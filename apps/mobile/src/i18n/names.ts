import type { TFunction } from 'i18next';

export interface Named {
  nameZh: string;
  nameEn: string;
}

function isEnglish(t: TFunction): boolean {
  return t('common.languageCode') === 'en';
}

/** Chooses between two texts from the server; a missing English one falls back to Chinese. */
export function pickText(t: TFunction, textZh: string, textEn: string | null | undefined): string {
  return isEnglish(t) && textEn ? textEn : textZh;
}

export function getName(t: TFunction, named: Named): string {
  return pickText(t, named.nameZh, named.nameEn);
}

/** The name in the other language, shown under a title so that it can be matched to signs. */
export function getOtherName(t: TFunction, named: Named): string | undefined {
  const otherName = isEnglish(t) ? named.nameZh : named.nameEn;
  return otherName === getName(t, named) ? undefined : otherName;
}

/** Joins the details that are present, as in "123・山線". */
export function joinDetails(t: TFunction, details: (string | false | null | undefined)[]): string {
  return details.filter(Boolean).join(t('common.detailSeparator'));
}

/** Joins the phrases that are present into one sentence for a screen reader. */
export function joinPhrases(t: TFunction, phrases: (string | false | null | undefined)[]): string {
  return phrases.filter(Boolean).join(t('common.phraseSeparator'));
}
