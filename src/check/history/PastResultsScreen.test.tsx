import { fireEvent, screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import { completeRun, createSeededServices } from '@/dev/testing/checkFlows';
import {
  CELLAR,
  createBand,
  createResult,
  getCheckRecordsByKey,
  TOWN_HALL,
} from '@/dev/testing/checkRecords';
import { createTestServices } from '@/dev/testing/createTestServices';
import { pressControl, renderApp } from '@/dev/testing/renderApp';

const RESULTS = [
  createResult(1, { bands: [createBand(8100)] }),
  createResult(2, {
    bands: [createBand(2600), createBand(410), createBand(6200)],
    changes: 'Turned the wedge',
  }),
  createResult(3, { venueId: TOWN_HALL.id, bands: [createBand(641)] }),
  createResult(4, { bands: [createBand(2490, 0.9), createBand(641)] }),
];
const RECORDS = getCheckRecordsByKey([CELLAR, TOWN_HALL], RESULTS);

const openFull = (url) => renderApp(url, createSeededServices(RECORDS, { isFull: true }));
const openFree = (url) => renderApp(url, createSeededServices(RECORDS));
const getListedVenues = () =>
  screen.queryAllByText(/^(The Cellar|Town Hall)$/).map(({ props }) => props.children);

describe('past results', () => {
  test('are listed newest first with their venue', async () => {
    await openFull('/results');
    expect(getListedVenues()).toEqual(['The Cellar', 'Town Hall', 'The Cellar', 'The Cellar']);
  });

  test('can be limited to one venue', async () => {
    await openFull('/results');
    await pressControl(/^Show/);
    await pressControl(/^Town Hall/);
    expect(screen.getByRole('button', { name: /^Town Hall, / })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^The Cellar, / })).toBeNull();
  });

  test('an unreadable record is reported and hides no other', async () => {
    await renderApp('/results', createSeededServices({ ...RECORDS, 'result/damaged': {} }));
    expect(screen.getByText('1 saved result could not be read.')).toBeOnTheScreen();
    expect(getListedVenues()).toHaveLength(RESULTS.length);
  });

  test('a failed read can be repeated', async () => {
    const services = createSeededServices(RECORDS);
    services.keyValueStore.isReadFailing = true;
    await renderApp('/results', services);
    services.keyValueStore.isReadFailing = false;
    await pressControl('Try again');
    expect(getListedVenues()).toHaveLength(RESULTS.length);
  });

  test('Delete says that it returns no free save, and removes the row', async () => {
    await openFree('/results');
    await pressControl(/^More for Town Hall/);
    await pressControl('Delete');
    expect(screen.getByText(/does not give a free save back/)).toBeOnTheScreen();
    await pressControl('Delete');
    expect(getListedVenues()).not.toContain('Town Hall');
  });
});

describe('a saved result', () => {
  test('keeps an edited note across a restart', async () => {
    const services = await openFree('/results/result-4');
    fireEvent.changeText(screen.getByLabelText('Note'), 'Low ceiling');
    await pressControl('Save notes');
    screen.unmount();

    await renderApp('/results/result-4', createTestServices({ restartOf: services }));

    expect(screen.getByDisplayValue('Low ceiling')).toBeOnTheScreen();
  });

  test('asks before an edited note is lost', async () => {
    await openFree('/results/result-4');
    fireEvent.changeText(screen.getByLabelText('Note'), 'Low ceiling');
    await pressControl('Back');
    expect(screen.getByText('Discard what you typed?')).toBeOnTheScreen();
  });

  test('with an edited note is deleted after one question', async () => {
    await openFree('/results/result-4');
    fireEvent.changeText(screen.getByLabelText('Note'), 'Low ceiling');
    await pressControl('Delete result');
    await pressControl('Delete');
    expect(screen).toHavePathname('/');
  });

  test('shows what was changed, locked, once Full is gone', async () => {
    await openFree('/results/result-2');
    expect(screen.getByText('Turned the wedge')).toBeOnTheScreen();
    expect(screen.queryByDisplayValue('Turned the wedge')).toBeNull();
  });

  test('is shared as text', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await openFree('/results/result-4');
    await pressControl('Share');
    expect(share).toHaveBeenCalledWith({ message: expect.stringContaining('about 2.5 kHz') });
  });

  test('Check again saves a new result at that result’s venue', async () => {
    const services = await openFull('/results/result-3');
    await pressControl('Check again');
    await completeRun(services);
    await pressControl('Save');
    expect(screen.getByRole('heading', { name: 'Town Hall' })).toBeOnTheScreen();
    expect(screen.getByText('No band appeared at this level')).toBeOnTheScreen();
  });
});

describe('Compare', () => {
  test('acceptance 9: two results at one venue fall into three groups', async () => {
    await openFull('/results/result-4');
    await pressControl('Compare with last time');
    expect(screen.getByLabelText('Both times: about 2.5 kHz (harsh)')).toBeOnTheScreen();
    expect(screen.getByLabelText('This time only: about 630 Hz (boxy)')).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Last time only: about 400 Hz (muddy), about 6.3 kHz (sibilant)'),
    ).toBeOnTheScreen();
  });

  test('shows what was changed last time', async () => {
    await openFull('/compare/result-4');
    expect(screen.getByText('Turned the wedge')).toBeOnTheScreen();
  });

  test('takes another earlier result on request', async () => {
    await openFull('/compare/result-4');
    await pressControl(/^Compare with/);
    await pressControl(/8 kHz/);
    expect(screen.getByLabelText('Last time only: about 8 kHz (airy)')).toBeOnTheScreen();
  });

  test('a first visit has no earlier one, whatever other venues hold', async () => {
    await openFull('/compare/result-3');
    expect(screen.getByText('No earlier visit')).toBeOnTheScreen();
  });

  test('opens after the purchase that it asked for', async () => {
    await openFree('/results/result-4');
    await pressControl(/^Compare with last time/);
    await pressControl(/Get Full version/);
    expect(screen.getByText('Both times')).toBeOnTheScreen();
  });

  test('stays locked when a link opens it in the free version', async () => {
    await openFree('/compare/result-4');
    expect(screen.getByText('Compare is in the Full version')).toBeOnTheScreen();
    expect(screen.queryByText('Both times')).toBeNull();
  });
});

describe('venues', () => {
  async function submitVenueName(buttonName, name) {
    await pressControl(buttonName);
    fireEvent.changeText(screen.getByLabelText('Venue name'), name);
    await pressControl('Save');
  }

  test('a new venue is preselected after a restart', async () => {
    const services = await openFree('/venues');
    await submitVenueName('New venue', '下北沢 Shelter');
    screen.unmount();
    await renderApp('/', createTestServices({ restartOf: services }));
    expect(screen.getByText('下北沢 Shelter')).toBeOnTheScreen();
  });

  test.each(['  town   HALL ', 'Ｔｏｗｎ　Ｈａｌｌ'])('"%s" selects Town Hall', async (name) => {
    await openFree('/venues');
    await submitVenueName('New venue', name);
    expect(screen.getByText('Town Hall')).toBeOnTheScreen();
  });

  test('a name of 61 characters is refused with the limit', async () => {
    await openFree('/venues');
    await submitVenueName('New venue', 'x'.repeat(61));
    expect(screen.getByText('Use 60 characters or fewer.')).toBeOnTheScreen();
  });

  test('a rename shows on the venue’s results', async () => {
    await openFree('/venues');
    await submitVenueName('Rename Town Hall', 'City Hall');
    await pressControl('Back');
    await pressControl('Past results');
    expect(screen.getByText('City Hall')).toBeOnTheScreen();
  });

  test('a rename to another venue’s name is refused', async () => {
    await openFree('/venues');
    await submitVenueName('Rename Town Hall', 'the cellar');
    expect(screen.getByText('Another venue has this name.')).toBeOnTheScreen();
  });
});
