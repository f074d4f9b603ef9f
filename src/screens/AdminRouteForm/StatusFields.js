import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/RowGroup';
import { SwitchRow } from '../../components/SwitchRow';
import { useFormatters } from '../../i18n/useFormatters';

/** `checkedAt` is null unless the line in the form is stored, and was checked. */
export function StatusFields({ control, checkedAt }) {
  const { t } = useTranslation('routes');
  const { formatShortDate } = useFormatters();
  const { field: publishedField } = useController({ control, name: 'isPublished' });
  const { field: checkedField } = useController({ control, name: 'isChecked' });

  const date = formatShortDate(checkedAt ?? new Date());

  return (
    <RowGroup>
      <SwitchRow
        title={t('form.publish')}
        subtitle={t(publishedField.value ? 'form.publishHint' : 'form.draftHint')}
        value={publishedField.value}
        onChange={publishedField.onChange}
      />
      <SwitchRow
        title={t('admin.checked')}
        subtitle={t(checkedField.value ? 'form.checkedHint' : 'form.uncheckedHint', { date })}
        value={checkedField.value}
        onChange={checkedField.onChange}
      />
    </RowGroup>
  );
}
