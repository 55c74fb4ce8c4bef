import { screen, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import { useConsentSheet } from '@/context/consentSheetStore';
import { errorResponse, getSentBodies, pageOf, stubApi } from '@/tests/api';
import { dentalArea } from '@/tests/areas';
import { createCentreCard } from '@/tests/centres';
import { createFakeDeviceServices, type FakeDeviceServices } from '@/tests/fakeDeviceServices';
import { fillField, pressButton, pressControl } from '@/tests/interactions';
import { renderScreen } from '@/tests/render';
import { COMPLAINT, createRequestDetail } from '@/tests/requests';
import type { RequestCreation } from '@/types/generated';
import { client } from '@/types/generated/client.gen';
import type { RootRoutes } from '@/types/navigation';

import { NewRequestScreen } from './NewRequestScreen';

let deviceServices: FakeDeviceServices;

function renderWizard(params?: RootRoutes['NewRequest']) {
  return renderScreen(NewRequestScreen, params, { deviceServices });
}

async function enterComplaint(complaint = COMPLAINT) {
  const result = renderWizard();
  await fillField('Your complaint', complaint);
  return result;
}

async function attachPhoto(sizeBytes = 3) {
  await enterComplaint();
  await pressButton('Match');
  await pressButton('Continue');
  deviceServices.controls.selectFiles({ sizeBytes });
  await pressButton('Choose photos');
}

async function sendWithPhoto() {
  await attachPhoto();
  await screen.findByText(/^Attached/);
  await pressButton('Continue');
  await pressControl('checkbox', /Boğaz Dental/);
  await pressButton('Continue');
  await pressButton('Send to 1 centre');
}

function stubCreations(...responses: unknown[]) {
  stubApi({ 'POST /requests': () => responses.shift() });
}

function getCreations(): RequestCreation[] {
  return getSentBodies('POST /requests') as RequestCreation[];
}

beforeEach(() => {
  deviceServices = createFakeDeviceServices();
  stubApi({
    'GET /areas': pageOf([dentalArea]),
    'POST /match': [{ areaId: 'dental', reason: 'You mention “tooth”' }],
    'POST /centres/search': pageOf([createCentreCard({ id: 'centre-1', name: 'Boğaz Dental' })]),
    'POST /requests': createRequestDetail(),
  });
});

test('shows the emergency banner while the complaint is still too short', async () => {
  await enterComplaint('chest pain');
  expect(await screen.findByRole('button', { name: 'Call 112' })).toBeOnTheScreen();
});

test('a match that times out after 8 seconds leads to the manual choice', async () => {
  const timeouts: (number | undefined)[] = [];
  await enterComplaint();
  const interceptorId = client.instance.interceptors.request.use((config) => {
    if (!config.url?.endsWith('/match')) return config;
    timeouts.push(config.timeout);
    throw new AxiosError('timeout', AxiosError.ECONNABORTED);
  });

  await pressButton('Match');

  expect(await screen.findByRole('radio', { name: 'Dental' })).not.toBeChecked();
  expect(timeouts).toEqual([8000]);
  client.instance.interceptors.request.eject(interceptorId);
});

test('a match without consent asks for it, and stays on the complaint', async () => {
  stubApi({ 'POST /match': errorResponse(403, 'consent_required') });
  await enterComplaint();
  await pressButton('Match');
  await waitFor(() => expect(useConsentSheet.getState().isOpen).toBe(true));
  expect(screen.getByLabelText('Your complaint')).toHaveDisplayValue(COMPLAINT);
});

test('an area without centres says so, and cannot be continued', async () => {
  stubApi({ 'POST /centres/search': pageOf([]) });
  await enterComplaint();
  await pressButton('Match');
  await screen.findByText(/No centre offers this area/);
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('a file over 10 MB is refused without an upload', async () => {
  await attachPhoto(10_485_761);
  await screen.findByText('“photo.jpg” is too large. The limit is 10 MB.');
  expect(deviceServices.uploader.uploadFile).not.toHaveBeenCalled();
});

test.each([
  [413, 'That file is too large. The limit is 10 MB.'],
  [415, '“photo.jpg” isn’t a photo or a PDF that we can read.'],
])('a file refused with %d is removed, with a toast', async (status, message) => {
  jest.mocked(deviceServices.uploader.uploadFile).mockResolvedValue({ status, body: '' });
  await attachPhoto();
  await screen.findByText(message);
  expect(deviceServices.controls.files.size).toBe(0);
});

test('audio named as a photo is removed, with a toast', async () => {
  const body = JSON.stringify({ id: 'attachment-1', kind: 'audio' });
  jest.mocked(deviceServices.uploader.uploadFile).mockResolvedValue({ status: 201, body });
  await attachPhoto();
  await screen.findByText(/isn’t a photo or a PDF/);
  expect(deviceServices.controls.files.size).toBe(0);
});

test('a file whose upload lost the connection is kept for a retry', async () => {
  jest.mocked(deviceServices.uploader.uploadFile).mockRejectedValueOnce(new Error('reset'));
  await attachPhoto();
  await screen.findByText(/can’t reach Esen/);
  await pressButton('Upload photo.jpg again');
  expect(await screen.findByText(/^Attached/)).toBeOnTheScreen();
});

test('a purged attachment is uploaded again from its local copy', async () => {
  stubCreations(errorResponse(409, 'attachment_unavailable'), createRequestDetail());
  await sendWithPhoto();
  await screen.findByText('Request sent');
  const [first, second] = getCreations();
  expect(second?.attachmentIds).toHaveLength(1);
  expect(second?.attachmentIds).not.toEqual(first?.attachmentIds);
});

test('a retry after a failure repeats the client id', async () => {
  stubCreations(errorResponse(503, 'service_unavailable'), createRequestDetail());
  await sendWithPhoto();
  await screen.findByText(/unavailable for a moment/);
  await pressButton('Send to 1 centre');
  await screen.findByText('Request sent');
  const [first, second] = getCreations();
  expect(second).toEqual(first);
});

test('a centre that stopped taking requests is named and deselected', async () => {
  stubCreations(errorResponse(409, 'centre_unavailable', { 'centreIds.centre-1': 'unavailable' }));
  await sendWithPhoto();
  await screen.findByText(/No longer taking requests: Boğaz Dental/);
  expect(screen.getByText('Pick at least one centre')).toBeOnTheScreen();
});

test('sending deletes the local copies of the files', async () => {
  await sendWithPhoto();
  await screen.findByText('Request sent');
  await waitFor(() => expect(deviceServices.controls.files.size).toBe(0));
});

test('"Request again" asks before it replaces a draft', async () => {
  stubApi({ 'GET /requests/request-1': createRequestDetail() });
  const { unmount } = await enterComplaint('An unsent draft');
  await waitFor(async () =>
    expect(await deviceServices.keyValueStorage.getAllKeys()).not.toEqual([]),
  );
  unmount();

  renderWizard({ sourceRequestId: 'request-1' });
  await pressButton('Continue my draft');

  expect(screen.getByLabelText('Your complaint')).toHaveDisplayValue('An unsent draft');
});
