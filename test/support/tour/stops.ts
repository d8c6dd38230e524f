import type { Page } from '@playwright/test';

import { chooseBackup, saveBackup } from '../backup-screen';
import { fill } from '../batch-screen';
import { chooseFile } from '../choose-file';
import { fixturePath } from '../importing';
import { fillIncubator, tap } from '../start-batch';
import type { Stop } from './walk';

const BACK = 'Back$';
const CLOSE = 'Close$';

const type = (label: string, text: string) => (page: Page) => fill(page, { [label]: text });
const searchIn = (label: string) => (text: string) => (page: Page) =>
  page.getByLabel(label, { exact: true }).fill(text);
const search = searchIn('Search batches');
const lookUp = searchIn('Search guides');
const choose = (name: string) => (page: Page) => chooseFile(page, fixturePath(name));
const story = (title: string) => `.*${title}`;
/** A card is told from its chores by its figures. */
const batch = (title: string) => [search(title), `${title}.*(Humidity|Hatch rate)`];

async function damageRecords(page: Page) {
  await page.evaluate(() => localStorage.setItem('pipday:head', '{'));
  await page.reload();
}

async function leaveForm(page: Page) {
  await tap(page, 'Close');
  await tap(page, 'Discard');
}

async function openSavedBackup(page: Page) {
  const [saved] = await Promise.all([saveBackup(page), page.getByText('Backup saved').waitFor()]);
  // Axe would take a fading toast for faint text.
  await page.getByText('Backup saved').waitFor({ state: 'hidden' });
  await chooseBackup(page, await saved.path());
}

interface Tour {
  switches: string;
  stops: Stop[];
}

const withNoRecords = (stops: Stop[]): Tour => ({ switches: 'stories=fake&offline', stops });
const onSampleFarm = (stops: Stop[]): Tour => ({ switches: 'demo&stories=fake&moderator', stops });

export const TOURS: Record<string, Tour> = {
  'the tabs with no records': withNoRecords([
    ['first launch', [], 'No batches yet'],
    ['bought chicks', ['Bought chicks'], 'Start brooding'],
    ['dashboard', [CLOSE, 'Dashboard'], 'Finish a batch to see results'],
    ['stories offline', ['Stories'], 'Stories is offline'],
    ['settings', ['Settings'], 'None added yet'],
    ['reminders', ['Reminders'], 'Nothing is coming up'],
    ['incubators', [BACK, 'Incubators'], 'No incubators yet'],
    ['export', [BACK, 'Export'], 'Nothing to export yet'],
    ['signed out', [BACK, 'Account'], 'You are signed out'],
    ['recovery', [damageRecords], 'Your records did not open'],
    ['start afresh', ['Start with no records'], 'Start with no records?'],
  ]),
  'a first batch': withNoRecords([
    ['bird', ['Start batch'], 'Step 1 of 5'],
    ['first incubator', ['Chicken \\d'], 'Add your incubator'],
    ['eggs', [(page) => fillIncubator(page, {}), 'Next'], 'How many, and when?'],
    ['date picker', ['Set date'], 'March 2027'],
    ['review', ['OK', type('Eggs set', '24'), 'Next'], 'Save batch'],
    ['targets', ['Adjust'], 'Use these targets'],
    ['table', [CLOSE, 'Save batch'], 'The day the eggs were set'],
    ['log', ['Log$'], 'No readings yet'],
    ['candling', ['Candling$'], 'No candlings yet'],
    ['money', ['Money$'], 'No costs or sales yet'],
  ]),
  'Batches and a brooder': onSampleFarm([
    ['active', [], 'Next 7 days'],
    ['week ahead', ['Next 7 days'], 'tomorrow'],
    ['incubator to read', [CLOSE, 'Log reading'], 'Choose an incubator'],
    ['finished', [CLOSE, 'Finished'], 'Hatch rate'],
    ['brooding', ['Brooding'], 'Stable brooder'],
    ['brooder', ['Replacement hens'], 'Heat plan'],
    ['loss', ['Record a loss'], 'Chicks lost'],
    ['end brooding', [CLOSE, 'End brooding'], 'End brooding?'],
    ['no match', ['Cancel', BACK, search('ostrich')], 'Nothing matches'],
  ]),
  'a running batch': onSampleFarm([
    ['table', batch('Sussex pullets'), 'The day the eggs were set'],
    ['reading', ['Log reading'], 'Save reading'],
    ['log', [CLOSE, 'Log$'], 'Import logger file'],
    ['weighing', ['Egg weights', 'Weigh eggs'], 'Save weights'],
    ['logger import', [CLOSE, 'Readings', 'Import logger file'], 'Any make of logger'],
    ['actions', [BACK, 'Actions'], 'Repeat batch'],
    ['incubator sheet', ['Incubator sheet'], 'Preview and print'],
    ['delete', [CLOSE, 'Delete batch'], 'Delete this batch?'],
    ['edit', ['Cancel', 'Edit batch'], 'Save changes'],
  ]),
  'a finished batch': onSampleFarm([
    ['candling', ['Finished', search('Marans'), '.*Marans.*Hatch rate', 'Candling$'], 'Early dead'],
    ['edit candling', ['Edit day'], 'Save candling'],
    ['egg weights', [CLOSE, 'Log$', 'Egg weights'], 'Aim to lose'],
    ['money', ['Money$'], 'How it adds up'],
    ['cost', ['Add cost'], 'Save cost'],
    ['sale', [CLOSE, 'Add sale'], 'Save sale'],
    ['outcome', [CLOSE, 'Actions', 'Edit outcome'], 'Save outcome'],
    ['report', [CLOSE, 'View report'], 'Where every egg went'],
    ['PDF', ['Export PDF'], 'Your PDF is ready'],
  ]),
  'Dashboard and Guides': onSampleFarm([
    ['dashboard', ['Dashboard'], 'Lifetime profit'],
    ['compare', ['Compare'], 'Rank by'],
    ['compare incubators', ['Incubator$'], 'All birds'],
    ['guides', [BACK, 'Guides'], 'Articles'],
    ['questions', ['Questions', 'Setting Good'], 'How old can a hatching egg be?'],
    ['guide search', [lookUp('candling')], 'articles'],
    ['guide', ['How to candle'], 'Read next'],
  ]),
  Stories: onSampleFarm([
    ['feed', ['Stories'], 'Best Marans hatch'],
    ['bird filter', ['Find a bird'], 'Emu'],
    ['story', [CLOSE, story('Best Marans hatch')], 'Hide this author'],
    ['hide author', ['Hide this author'], 'Hide Amara Okafor?'],
    ['sign in', ['Cancel', BACK, 'Write'], 'Sign in to write'],
    ['editor', ['Sign in'], 'Your story'],
    ['moderation', [BACK, 'Reported stories'], 'Cheapest incubators'],
    ['account', [BACK, 'Settings', 'Account'], 'You are a moderator'],
    ['rename', ['Change your name'], 'Save name'],
  ]),
  'incubators and birds': onSampleFarm([
    ['choice of incubator', ['Start batch', 'Chicken \\d'], 'Which incubator?'],
    ['incubators', ['Cancel new batch', 'Settings', 'Incubators'], 'Barn cabinet'],
    ['incubator', ['Barn cabinet'], 'Free places'],
    ['edit incubator', ['Edit incubator'], 'Save incubator'],
    ['birds', [CLOSE, BACK, BACK, 'Birds'], 'Your birds'],
    ['preset', ['Chicken \\d'], 'Copy as a custom bird'],
    ['bird editor', [CLOSE, 'Serama'], 'Save bird'],
  ]),
  'settings and files': onSampleFarm([
    ['currency', ['Settings', 'Currency'], 'AUD'],
    ['reminders', [CLOSE, 'Reminders'], 'Coming up'],
    ['backup', [BACK, 'Backup and restore'], 'Make a backup file'],
    ['backup ready', ['Make a backup file'], 'Your backup is ready'],
    ['restore', [openSavedBackup], 'Restore this backup?'],
    ['export', ['Cancel', BACK, 'Export'], 'Batches as CSV'],
    ['import', [BACK, 'Import past hatches'], 'Get the template'],
    ['import preview', [choose('hatches/strangers-and-faults.csv')], 'Needs your answer'],
    [
      'import finished',
      ['Bird “Silkie”', 'Chicken', 'Incubator “Barn”', 'Barn cabinet', 'Import \\d'],
      'Undo import',
    ],
  ]),
  'lesser sheets': onSampleFarm([
    [
      'guide with a picture and a table',
      ['Guides', lookUp('air cell'), 'Reading the air cell'],
      'Read next',
    ],
    ['logger days', [BACK, 'Batches', ...batch('Laying quail')], 'Logger'],
    ['numbered eggs', ['Log$', 'Weigh eggs', 'Numbered eggs'], 'Add an egg'],
    [
      'electricity',
      [leaveForm, 'Money$', 'Add cost', 'Electricity', 'From watts'],
      'Price per kWh',
    ],
    ['CSV ready', [leaveForm, 'Actions', 'Summary as CSV'], 'Save to a folder'],
    ['time picker', [CLOSE, BACK, 'Settings', 'Reminders', 'Reminder time'], 'Cancel'],
  ]),
  'things going wrong': {
    switches: 'demo&notifications=denied&stories=',
    stops: [
      ['notifications off', [], 'Notifications are off'],
      ['no server', ['Stories'], 'Stories is not available'],
      ['hatching', ['Batches', ...batch('Table quail')], 'Record hatch'],
      [
        'too many hatched',
        ['Record hatch$', type('Hatched', '9999'), 'Save outcome'],
        'Enter a number',
      ],
      ['discard', [CLOSE], 'Discard changes?'],
      ['abandon', ['Discard', 'Actions', 'Abandon batch'], 'Abandon this batch?'],
      ['abandoned', ['Abandon$'], 'Resume batch'],
      ['abandoned report', [BACK, 'Dashboard', 'Table quail.*Abandoned'], 'Abandoned on'],
    ],
  },
};
