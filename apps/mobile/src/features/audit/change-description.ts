import type { TFunction } from 'i18next';
import type { ReferenceData } from '../../data/queries/reference-data.ts';
import type { Formatter } from '../../i18n/formatter.ts';
import type { IconComponent } from '../../ui/Icon.tsx';
import type { Tone } from '../../ui/tokens.ts';

export interface ChangeDescription {
  icon: IconComponent;
  tone?: Tone;
  title: string;
  /** Empty lines are left out. */
  lines: (string | null | undefined)[];
}

export interface DescriptionContext extends ReferenceData {
  t: TFunction;
  formatter: Formatter;
}
