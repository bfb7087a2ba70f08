import { screen } from '@testing-library/react-native';

import { COLORS } from '@/constants/colors';
import { gu } from '@/locales/gu';
import { pressControl, renderApp, renderRoute, renderTab } from '@test/app/support/renderApp';
import { buildStation } from '@test/builders/station';
import { FakeMapView } from '@test/fakes/FakeMapView';

it('acceptance check 9: after a relaunch in Gujarati, no tab shows an English word', async () => {
  const { services } = await renderTab('Settings');
  await pressControl('ગુજરાતી', 'radio');
  screen.unmount();

  const stations = [buildStation({ nameGu: 'આશ્રમ રોડ CNG' })];
  await renderApp({ storage: services.storage, stations, position: stations[0] });
  for (const tabLabel of Object.values(gu.common.tabs)) {
    await pressControl(tabLabel, 'tab');
    expect(screen.queryAllByText(/^(?!English$).*[a-z]{3}/)).toEqual([]);
  }
});

it('applies the dark appearance at once', async () => {
  await renderTab('Settings');
  await pressControl('Dark', 'radio');
  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
    color: COLORS.dark.text,
  });
});

it.each([
  ['Help', 'What the colours mean'],
  ['Safety', 'Never while driving'],
  ['Privacy', 'Your location'],
  ['Data credits', 'OpenStreetMap'],
])('opens the %s page', async (title, expectedHeading) => {
  await renderTab('Settings');
  await pressControl(title);
  expect(screen.getByText(expectedHeading)).toBeOnTheScreen();
});

it('links the OpenStreetMap credit to its copyright page', async () => {
  const { services } = await renderRoute('Credits');
  await pressControl(/OpenStreetMap/, 'link');
  expect(services.links.openUrl).toHaveBeenCalledWith('https://www.openstreetmap.org/copyright');
});

it('offers a retry that reopens the app after a render error', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  let isBroken = true;
  function BrokenMapView(props) {
    if (isBroken) throw new Error('Map failed to render');
    return <FakeMapView {...props} />;
  }
  await renderApp({ MapView: BrokenMapView });
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  isBroken = false;
  await pressControl('Try again');
  expect(screen.getByRole('tab', { name: 'Map' })).toBeOnTheScreen();
  consoleError.mockRestore();
});
