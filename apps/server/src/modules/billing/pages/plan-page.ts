import type { BillingAddress, BillingPlan, SubscriptionInput } from '@fuel-fleet/domain/billing';
import type { FieldErrors } from '@fuel-fleet/domain/errors';
import { buildForm, buildSelectField, buildTextField, type Field } from '../../../html/form-elements.ts';
import { buildHtml, type Html } from '../../../html/html.ts';
import { findCurrentSubscription, getFirstPeriodStart, type BillingAccount } from '../billing-account.ts';
import { buildPagePath } from '../billing-urls.ts';
import { BILLING_MESSAGES } from '../billing.messages.ts';
import { listOfferedPlans } from '../subscriptions.service.ts';
import { buildOverviewLink, renderBillingPage, type PageContext } from './billing-page-layout.ts';

const { plan: MESSAGES, formatFieldError, formatMoney } = BILLING_MESSAGES;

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

function buildPlanChoices(plans: BillingPlan[], { values, errors }: PlanFormState): Html {
  const choices = plans.map(
    ({ id, name, description = '', monthlyPrice }) => buildHtml`<label class="item">
      <input type="radio" name="planId" value="${id}" ${id === values.planId ? 'checked' : ''}>
      <span class="item-title">${name}<small>${description}</small></span>
      <span class="item-value">${formatMoney(monthlyPrice)}<small>${MESSAGES.perMonth}</small></span>
    </label>`,
  );
  return buildHtml`<fieldset>
    <legend>${MESSAGES.plan}</legend>
    ${choices}
    <p class="field-error">${formatFieldError(errors.planId) ?? ''}</p>
  </fieldset>`;
}

function buildAddressFields({ values, errors }: PlanFormState): Html[] {
  function describeField(name: keyof BillingAddress, autocomplete: string): Field {
    return {
      name,
      autocomplete,
      label: MESSAGES.fields[name],
      value: values[name],
      error: formatFieldError(errors[name]),
    };
  }
  const provinceOptions = Object.entries(MESSAGES.provinces).map(([value, label]) => ({ value, label }));
  return [
    buildHtml`<h2>${BILLING_MESSAGES.overview.billingAddress}</h2>`,
    buildTextField(describeField('businessName', 'organization')),
    buildTextField(describeField('street', 'address-line1')),
    buildTextField(describeField('city', 'address-level2')),
    buildSelectField({ ...describeField('province', 'address-level1'), options: provinceOptions }),
    buildTextField(describeField('postalCode', 'postal-code')),
    buildTextField({ ...describeField('email', 'email'), type: 'email' }),
  ];
}

function getPageTexts(account: BillingAccount): Record<'title' | 'introduction' | 'terms' | 'submitLabel', string> {
  const { terms } = MESSAGES;
  if (findCurrentSubscription(account) !== undefined) {
    return {
      title: MESSAGES.changeTitle,
      introduction: MESSAGES.changeIntroduction,
      terms,
      submitLabel: MESSAGES.save,
    };
  }
  const startDate = getFirstPeriodStart(account);
  const schedule = startDate === account.today ? MESSAGES.firstInvoiceToday : MESSAGES.formatFirstInvoice(startDate);
  return {
    title: MESSAGES.subscribeTitle,
    introduction: MESSAGES.subscribeIntroduction,
    terms: `${schedule} ${terms}`,
    submitLabel: MESSAGES.subscribe,
  };
}

export function renderPlanPage(context: PageContext, state = getInitialState(context)): string {
  const { account, settings, token } = context;
  const { title, introduction, terms, submitLabel } = getPageTexts(account);
  const form = buildForm({ action: buildPagePath('plan', token), submitLabel }, [
    buildPlanChoices(listOfferedPlans(settings, account), state),
    ...buildAddressFields(state),
    buildHtml`<p class="note">${terms}</p>`,
  ]);
  const overviewLink = account.subscription === undefined ? '' : buildOverviewLink(token);
  return renderBillingPage(title, buildHtml`<p>${introduction}</p>${form}${overviewLink}`);
}
