import { NavigationContainer, useNavigation } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { render, screen } from '@testing-library/react-native';
import { Button } from 'react-native';

import { flushEffects, pressButton } from '@/tests/interactions';

import { useGoBackWhen } from './useGoBackWhen';

const Stack = createStackNavigator();

function ListScreen() {
  return <Button title="List" />;
}

function FormScreen({ isSaved }: { isSaved: boolean }) {
  useGoBackWhen(isSaved);
  return <Button title="Form" />;
}

function ThreadScreen() {
  return <Button title="Close thread" onPress={useNavigation().goBack} />;
}

function TestApp({ isSaved }: { isSaved: boolean }) {
  const routes = [{ name: 'List' }, { name: 'Form' }, { name: 'Thread' }];
  return (
    <NavigationContainer initialState={{ routes }}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
        <Stack.Screen name="List" component={ListScreen} />
        <Stack.Screen name="Form">{() => <FormScreen isSaved={isSaved} />}</Stack.Screen>
        <Stack.Screen name="Thread" component={ThreadScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

async function saveUnderThread() {
  render(<TestApp isSaved={false} />);
  screen.rerender(<TestApp isSaved />);
  await flushEffects();
}

test('a save that ends under another screen leaves that screen open', async () => {
  await saveUnderThread();

  expect(screen.getByRole('button', { name: /close thread/i })).toBeOnTheScreen();
});

test('the saved form closes when it regains focus', async () => {
  await saveUnderThread();

  await pressButton(/close thread/i);

  expect(await screen.findByRole('button', { name: /list/i })).toBeOnTheScreen();
});
