import type { BillingAddress, BillingPlan, SubscriptionInput } from '@fuel-fleet/domain/billing';
import type { FieldErrors } from '@fuel-fleet/domain/errors';
import type { Language } from '@fuel-fleet/domain/language';
import { buildForm, buildSelectField, buildTextField, type Field } from '../../../html/form-elements.ts';
import { buildHtml, type Html } from '../../../html/html.ts';
import { FORMATTERS } from '../../../i18n/formatter.ts';
import { findCurrentSubscription, getFirstPeriodStart, type BillingAccount } from '../billing-account.ts';
import { buildPagePath } from '../billing-urls.ts';
import { BILLING_MESSAGES } from '../billing.messages.ts';
import { listOfferedPlans } from '../subscriptions.service.ts';
import { buildOverviewLink, renderBillingPage, type PageContext } from './billing-page-layout.ts';
import { formatFieldError } from './form-values.ts';

interface PlanFormState {
  values: Partial<Record<keyof SubscriptionInput, string>>;
  errors: FieldErrors;
}

function getInitialState({ account, settings, brokerEmail }: PageContext): PlanFormState {
  const { organisation, subscription } = account;
  const defaults = { businessName: organisation.name, email: brokerEmail, province: organisation.province };
  const planId = listOfferedPlans(settings, account)[0]?.id;
  return { values: { ...defaults, ...subscription?.billingAddress, planId }, errors: {} };
}

function buildPlanChoices(language: Language, plans: BillingPlan[], { values, errors }: PlanFormState): Html {
  const messages = BILLING_MESSAGES[language].plan;
  const { formatMoney } = FORMATTERS[language];
  const choices = plans.map(
    ({ id, name, description = '', frenchDescription = description, monthlyPrice }) => buildHtml`<label class="item">
      <input type="radio" name="planId" value="${id}" ${id === values.planId ? 'checked' : ''}>
      <span class="item-title">
        <span class="plan-heading">${name} <span>${formatMoney(monthlyPrice)} <small>${messages.perMonth}</small></span></span>
        <small>${language === 'fr' ? frenchDescription : description}</small>
      </span>
    </label>`,
  );
  return buildHtml`<fieldset>
    <legend>${messages.plan}</legend>
    ${choices}
    <p class="field-error">${formatFieldError(language, errors.planId) ?? ''}</p>
  </fieldset>`;
}

function buildAddressFields(language: Language, { values, errors }: PlanFormState): Html[] {
  const messages = BILLING_MESSAGES[language].plan;
  function describeField(name: keyof BillingAddress, autocomplete: string): Field {
    return {
      name,
      autocomplete,
      label: messages.fields[name],
      value: values[name],
      error: formatFieldError(language, errors[name]),
    };
  }
  const provinceOptions = Object.entries(messages.provinces).map(([value, label]) => ({ value, label }));
  return [
    buildHtml`<h2>${BILLING_MESSAGES[language].overview.billingAddress}</h2>`,
    buildTextField(describeField('businessName', 'organization')),
    buildTextField(describeField('street', 'address-line1')),
    buildTextField(describeField('city', 'address-level2')),
    buildSelectField({ ...describeField('province', 'address-level1'), options: provinceOptions }),
    buildTextField(describeField('postalCode', 'postal-code')),
    buildTextField({ ...describeField('email', 'email'), type: 'email' }),
  ];
}

function getPageTexts(
  language: Language,
  account: BillingAccount,
): Record<'title' | 'introduction' | 'terms' | 'submitLabel', string> {
  const messages = BILLING_MESSAGES[language].plan;
  const { terms } = messages;
  if (findCurrentSubscription(account) !== undefined) {
    return {
      title: messages.changeTitle,
      introduction: messages.changeIntroduction,
      terms,
      submitLabel: messages.save,
    };
  }
  const startDate = getFirstPeriodStart(account);
  const schedule = startDate === account.today ? messages.firstInvoiceToday : messages.formatFirstInvoice(startDate);
  return {
    title: messages.subscribeTitle,
    introduction: messages.subscribeIntroduction,
    terms: `${schedule} ${terms}`,
    submitLabel: messages.subscribe,
  };
}

export function renderPlanPage(context: PageContext, state = getInitialState(context)): string {
  const { language, account, settings, token } = context;
  const { title, introduction, terms, submitLabel } = getPageTexts(language, account);
  const form = buildForm({ action: buildPagePath('plan', token), submitLabel }, [
    buildPlanChoices(language, listOfferedPlans(settings, account), state),
    ...buildAddressFields(language, state),
    buildHtml`<p class="note">${terms}</p>`,
  ]);
  const overviewLink = account.subscription === undefined ? '' : buildOverviewLink(language, token);
  return renderBillingPage(language, title, buildHtml`<p>${introduction}</p>${form}${overviewLink}`);
}
