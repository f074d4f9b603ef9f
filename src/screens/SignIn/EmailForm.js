import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormTextField } from '../../components/form/FormTextField';
import { OnlineButton } from '../../components/OnlineButton';
import { ErrorNotice } from '../../components/states/ErrorNotice';
import { api } from '../../data/api';
import { useWrite } from '../../data/useWrite';

// Japanese carriers have issued addresses with consecutive dots, which zod's own pattern refuses.
const EMAIL_PATTERN = /^[\w.!#$%&'*+/=?^`{|}~-]+@[a-z\d-]+(\.[a-z\d-]+)+$/i;

// NFKC turns the full-width characters of a Japanese keyboard into ASCII.
const formSchema = z.object({
  email: z
    .string()
    .normalize('NFKC')
    .trim()
    .pipe(z.email({ pattern: EMAIL_PATTERN })),
});

export function EmailForm() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: '' },
  });
  const [createEmailCode, { isLoading, error }] = useWrite(api.endpoints.createEmailCode, {
    onSuccess: (_data, { body }) => navigation.navigate('EmailCode', body),
  });

  const submitForm = handleSubmit(body => createEmailCode({ body }));

  return (
    <>
      <ErrorNotice error={error} />
      <FormTextField
        control={control}
        name="email"
        label={t('signIn.email')}
        isLabelHidden
        placeholder={t('signIn.email')}
        icon={Mail}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
      <OnlineButton label={t('signIn.sendCode')} isBusy={isLoading} onPress={submitForm} />
    </>
  );
}
