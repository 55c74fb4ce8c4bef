import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createPatientDetailsSchema } from '@/utils/schemas/account';

import { useCurrentUser } from './useSession';

export function usePatientDetailsForm() {
  const { t } = useTranslation('auth');
  const { displayName, birthYear, city } = useCurrentUser();
  return useForm({
    resolver: zodResolver(createPatientDetailsSchema(t)),
    defaultValues: { displayName, birthYear: birthYear?.toString() ?? '', city },
  });
}
