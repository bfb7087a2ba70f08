import { HybridAutoPlay, InformationTemplate, ListTemplate } from '@iternio/react-native-auto-play';
import type { InformationItems, Section, TextRow } from '@iternio/react-native-auto-play';
import pLimit from 'p-limit';

import { logError } from '@/lib/logError';

import type { CarListOptions, CarRow, CarScreen, CarStationOptions } from './carDisplay';

export function showList(options: CarListOptions): CarScreen {
  const template = showListTemplate(options);
  template.catch(logTemplateError);
  return createScreen(options.rows, async (rows) =>
    (await template).updateSections(toSection(rows, options)),
  );
}

export function pushStation(options: CarStationOptions): CarScreen {
  const template = pushInformationTemplate(options);
  template.catch((error: unknown) => {
    logTemplateError(error);
    options.onError();
  });
  return createScreen(options.rows, async (rows) => (await template).updateItems(toItems(rows)));
}

async function showListTemplate(options: CarListOptions): Promise<ListTemplate> {
  const template = new ListTemplate({
    title: { text: options.title },
    sections: toSection(options.rows, options),
    headerActions: { android: { startHeaderAction: { type: 'appIcon' } } },
    // CarPlay's own back button does not fire `onPopped` on the screen that it closes.
    onDidAppear: options.onAppear,
  });
  await template.setRootTemplate();
  return template;
}

async function pushInformationTemplate(options: CarStationOptions): Promise<InformationTemplate> {
  const { title, rows, directionsLabel, onDirections } = options;
  const directions = { type: 'text', title: directionsLabel, onPress: onDirections } as const;
  const goBack = (): void => void HybridAutoPlay.popTemplate().catch(logTemplateError);
  const template = new InformationTemplate({
    title: { text: title },
    items: toItems(rows),
    actions: { android: [directions], ios: [directions] },
    // CarPlay adds its own back button.
    headerActions: { android: { startHeaderAction: { type: 'back', onPress: goBack } } },
  });
  await template.push();
  return template;
}

/** Sends only changed rows, and one update at a time: the library runs its calls concurrently. */
function createScreen(
  initialRows: CarRow[],
  sendRows: (rows: CarRow[]) => Promise<void>,
): CarScreen {
  const runInOrder = pLimit(1);
  let sentRows = initialRows;

  async function sendRowsIfChanged(rows: CarRow[]): Promise<void> {
    if (JSON.stringify(rows) === JSON.stringify(sentRows)) return;
    await sendRows(rows);
    sentRows = rows;
  }
  return { updateRows: (rows) => void runInOrder(sendRowsIfChanged, rows).catch(logTemplateError) };
}

function toSection(rows: CarRow[], { onSelectStation }: CarListOptions): Section<ListTemplate> {
  return {
    type: 'default',
    items: rows.map((row) => {
      const { stationId } = row;
      if (!stationId) return toTextRow(row);
      const onPress = (): void => onSelectStation(stationId);
      return { ...toTextRow(row), type: 'default', browsable: true, onPress };
    }),
  };
}

function toItems(rows: CarRow[]): InformationItems {
  return rows.map(toTextRow) as InformationItems;
}

function toTextRow({ title, detail }: CarRow): TextRow {
  return { type: 'text', title: { text: title }, detailedText: { text: detail } };
}

/** A template call fails when the car disconnects while it runs. */
function logTemplateError(error: unknown): void {
  logError('Updating the car display', error);
}
