import type { TFunction } from 'i18next';
import type { ReferenceData } from '../../data/queries/reference-data.ts';
import type { Formatter } from '../../i18n/formatter.ts';
import type { IconComponent } from '../../ui/Icon.tsx';

/** How the sync screen names an unsent record. */
export interface OutboxLabel {
  icon: IconComponent;
  title: string;
  detail: string;
}

export interface OutboxLabelContext {
  t: TFunction;
  formatter: Formatter;
  referenceData: ReferenceData;
}

export type OutboxLabelBuilders<Inputs> = {
  [Type in keyof Inputs]: (input: Inputs[Type], context: OutboxLabelContext) => OutboxLabel;
};
