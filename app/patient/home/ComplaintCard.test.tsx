import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { NewRequestScreen } from '@/app/patient/new-request/NewRequestScreen';
import { stubApi } from '@/tests/api';
import { pressButton } from '@/tests/interactions';
import { renderScreen } from '@/tests/render';
import { COMPLAINT } from '@/tests/requests';
import type { ScreenProps } from '@/types/navigation';

import { ComplaintCard } from './ComplaintCard';

function CardAndWizard(props: ScreenProps<'NewRequest'>) {
  return (
    <>
      <ComplaintCard />
      <NewRequestScreen {...props} />
    </>
  );
}

async function typeOnCard(text: string) {
  const getField = () => screen.getByPlaceholderText('My back tooth aches…');
  await waitFor(() => expect(getField()).toHaveProp('readOnly', false));
  fireEvent.changeText(getField(), text);
}

test('the wizard starts from the text typed on Home', async () => {
  renderScreen(CardAndWizard, undefined);
  await typeOnCard(COMPLAINT);
  expect(await screen.findByLabelText('Your complaint')).toHaveDisplayValue(COMPLAINT);
});

test('an emergency typed on Home shows the banner', async () => {
  renderScreen<'NewRequest'>(ComplaintCard, undefined);
  await typeOnCard('chest pain');
  expect(await screen.findByRole('button', { name: 'Call 112' })).toBeOnTheScreen();
});

test('text changed on Home has to be matched again', async () => {
  stubApi({ 'POST /match': [] });
  renderScreen(CardAndWizard, undefined);
  await typeOnCard(COMPLAINT);
  await pressButton('Match');
  await screen.findByRole('button', { name: 'Finish your request' });

  await typeOnCard('My eyes are dry every evening');

  expect(await screen.findByRole('button', { name: 'Match' })).toBeEnabled();
});
