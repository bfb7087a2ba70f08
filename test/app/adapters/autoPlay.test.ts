import { Platform } from 'react-native';

import { createAutoPlayDisplay, phoneSceneVisibility } from '@/lib/car/autoPlayServices';
import { flushPromises } from '@test/app/support/startRuntime';
import {
  createFakeCarBridge,
  emitCarEvent,
  getHybridObject,
} from '@test/fakes/fakeCarNativeModules';

jest.mock('react-native-nitro-modules', () =>
  jest.requireActual('@test/fakes/fakeCarNativeModules'),
);

const nativeAutoPlay = getHybridObject('AutoPlay');
const nativeList = getHybridObject('ListTemplate');
const nativeInformation = getHybridObject('InformationTemplate');

const STATUS_ROW = { title: 'Status', detail: 'Online' };
const STATION_ROW = { title: 'Nearest', detail: 'Pump 1', stationId: 'pump-1' };
const DESTINATION = { lat: 23.03, lng: 72.57 };

let bridge;
let display;

beforeEach(() => {
  jest.clearAllMocks();
  bridge = createFakeCarBridge();
  display = createAutoPlayDisplay(bridge);
});

function showList() {
  const handlers = { onSelectStation: jest.fn(), onAppear: jest.fn() };
  const screen = display.showList({ title: 'CNG', rows: [STATUS_ROW, STATION_ROW], ...handlers });
  return { ...handlers, ...screen, template: nativeList.createListTemplate.mock.lastCall[0] };
}

function pushStation() {
  const handlers = { onDirections: jest.fn(), onError: jest.fn() };
  const screen = display.pushStation({
    title: 'Pump 1',
    rows: [STATUS_ROW],
    directionsLabel: 'Directions',
    ...handlers,
  });
  const [template] = nativeInformation.createInformationTemplate.mock.lastCall;
  return { ...handlers, ...screen, template };
}

describe('list', () => {
  it('becomes the root template, with only its station rows selectable', () => {
    const { template } = showList();
    expect(nativeAutoPlay.setRootTemplate).toHaveBeenCalledWith(template.id);
    expect(template.sections[0].items).toMatchObject([
      { title: { text: 'Status' }, detailedText: { text: 'Online' }, onPress: undefined },
      { title: { text: 'Nearest' }, detailedText: { text: 'Pump 1' }, browsable: true },
    ]);
  });

  it('reports the station of a pressed row', () => {
    const { template, onSelectStation } = showList();
    template.sections[0].items[1].onPress();
    expect(onSelectStation).toHaveBeenCalledWith('pump-1');
  });

  it('reports that it is the top screen again', () => {
    const { template, onAppear } = showList();
    template.onDidAppear();
    expect(onAppear).toHaveBeenCalledTimes(1);
  });

  it('sends no update for unchanged rows', async () => {
    showList().updateRows([{ ...STATUS_ROW }, { ...STATION_ROW }]);
    await flushPromises();
    expect(nativeList.updateListTemplateSections).not.toHaveBeenCalled();
  });

  it('sends an update only after the template is shown', async () => {
    let resolveRoot;
    nativeAutoPlay.setRootTemplate.mockReturnValueOnce(
      new Promise((resolve) => (resolveRoot = resolve)),
    );
    showList().updateRows([STATUS_ROW]);
    await flushPromises();
    expect(nativeList.updateListTemplateSections).not.toHaveBeenCalled();
    resolveRoot();
    await flushPromises();
    expect(nativeList.updateListTemplateSections).toHaveBeenCalledTimes(1);
  });

  it('sends the same rows again after a failed update', async () => {
    nativeList.updateListTemplateSections.mockRejectedValueOnce(new Error('Host is busy'));
    const { updateRows } = showList();
    updateRows([STATUS_ROW]);
    updateRows([STATUS_ROW]);
    await flushPromises();
    expect(nativeList.updateListTemplateSections).toHaveBeenCalledTimes(2);
  });
});

describe('station view', () => {
  it('is pushed with Directions as its only action', () => {
    const { template, onDirections } = pushStation();
    expect(nativeAutoPlay.pushTemplate).toHaveBeenCalledWith(template.id);
    expect(template.actions).toMatchObject([{ title: 'Directions' }]);
    template.actions[0].onPress();
    expect(onDirections).toHaveBeenCalledTimes(1);
  });

  it('has a back action of its own only on Android', () => {
    pushStation().template.headerActions?.[0].onPress();
    expect(nativeAutoPlay.popTemplate).toHaveBeenCalledTimes(
      Platform.select({ android: 1, ios: 0 }),
    );
  });

  it('updates its rows in place', async () => {
    const { template, updateRows } = pushStation();
    updateRows([{ title: 'Status', detail: 'Offline' }]);
    await flushPromises();
    expect(nativeInformation.updateInformationTemplateSections.mock.calls).toMatchObject([
      [template.id, { items: [{ detailedText: { text: 'Offline' } }] }],
    ]);
  });

  it('reports an error instead of throwing when the car has just disconnected', async () => {
    nativeInformation.createInformationTemplate.mockImplementationOnce(() => {
      throw new Error('carContext not found');
    });
    const { onError } = pushStation();
    await flushPromises();
    expect(onError).toHaveBeenCalledTimes(1);
  });
});

describe('navigation', () => {
  const EXPECTED_URLS = Platform.select({
    android: ['geo:23.03,72.57'],
    ios: [
      'comgooglemaps://?daddr=23.03,72.57&directionsmode=driving',
      'maps://?daddr=23.03,72.57&dirflg=d',
    ],
  });

  it('stops at the first URL that an app accepts', async () => {
    await display.startNavigation(DESTINATION);
    expect(bridge.openNavigationUrl.mock.calls).toEqual([[EXPECTED_URLS[0]]]);
  });

  it('rejects after every URL is refused', async () => {
    bridge.openNavigationUrl.mockResolvedValue(false);
    await expect(display.startNavigation(DESTINATION)).rejects.toThrow('navigation URL');
    expect(bridge.openNavigationUrl.mock.calls.flat()).toEqual(EXPECTED_URLS);
  });
});

it('reports each connection and disconnection', () => {
  const listener = jest.fn();
  display.subscribeToConnection(listener);
  ['didConnect', 'didDisconnect', 'didConnect'].forEach(emitCarEvent);
  expect(listener.mock.calls.flat()).toEqual([true, false, true]);
});

it('delivers native timer ticks until the timer is stopped', () => {
  const onTick = jest.fn();
  const stopTimer = display.startTimer(onTick, 60_000);
  bridge.emitTick();
  stopTimer();
  bridge.emitTick();
  expect(bridge.startTimer).toHaveBeenCalledWith(60_000);
  expect(bridge.stopTimer).toHaveBeenCalledTimes(1);
  expect(onTick).toHaveBeenCalledTimes(1);
});

it("is in the foreground only while the phone's scene is active", () => {
  const listener = jest.fn();
  phoneSceneVisibility.subscribe(listener);
  const [moduleName, emitState] = nativeAutoPlay.addListenerRenderState.mock.lastCall;
  ['willAppear', 'didAppear', 'willDisappear', 'didDisappear'].forEach(emitState);
  expect(moduleName).toBe('main');
  expect(listener.mock.calls.flat()).toEqual([false, true, false, false]);
});
