import type { Area } from '@/types/generated';

export const dentalArea: Area = {
  id: 'dental',
  nameEn: 'Dental',
  nameTr: 'Diş',
  icon: 'tooth-outline',
  tone: 'accent',
  inclusions: [
    { id: 'imaging', nameEn: 'X-ray', nameTr: 'Röntgen' },
    { id: 'crown', nameEn: 'Crown', nameTr: 'Kaplama' },
  ],
};

export const eyeArea: Area = {
  id: 'eye',
  nameEn: 'Eye',
  nameTr: 'Göz',
  icon: 'eye-outline',
  tone: 'violet',
  inclusions: [],
};
