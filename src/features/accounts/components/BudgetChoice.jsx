import { useTranslation } from 'react-i18next';
import { MeRetrieveResponse } from '../../../api/generated/schemas';
import { ChoiceGroup } from '../../../components';

const BUDGETS = MeRetrieveResponse.shape.budget.options;

export function BudgetChoice(props) {
  const { t } = useTranslation('accounts');
  const options = BUDGETS.map((budget) => ({ value: budget, label: t(`budget.${budget}`) }));
  return <ChoiceGroup label={t('budget.label')} options={options} columnCount={3} {...props} />;
}
