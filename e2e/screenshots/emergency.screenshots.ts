import { createPatient } from '../support/accounts';
import { navigateTo, openApp } from '../support/app';
import { captureScreens } from './captureScreens';

const MEDICAL_TEXTS = { en: 'My chest feels tight', tr: 'Göğsüm sıkışıyor' };
const SELF_HARM_TEXTS = { en: 'I don’t want to live', tr: 'Yaşamak istemiyorum' };

captureScreens('emergency', {
  async 'self-harm'({ page, language, getT, capture }) {
    await openApp(page, await createPatient());
    await navigateTo(page, 'NewRequest');
    const field = page.locator('textarea').last();
    await field.fill(MEDICAL_TEXTS[language]);
    await page.getByText(getT('emergency')('medical.title')).last().waitFor();
    await capture('medical');
    await field.fill(SELF_HARM_TEXTS[language]);
    await page.getByText(getT('emergency')('selfHarm.title')).last().waitFor();
  },
});
