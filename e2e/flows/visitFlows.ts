import type { Flow } from './flow';
import { enterMinimalVisit } from '../support/visits';

export const VISIT_FLOWS: Flow[] = [
  {
    name: 'wizard',
    async run(app, capture) {
      await app.tapButtons(/^Inspect Linden/);
      await app.tapRadio('Queen status', 'Queen seen');
      await capture('queen', '1 of 7');
      await app.tapButtons('Next');
      await app.tapRadio('Pattern', 'Solid');
      await app.tapRadio('Brood frames', '6');
      await capture('brood', '2 of 7');
      await app.tapButtons('Next');
      await app.getField('Honey frames').fill('45');
      await app.tapButtons('Next');
      await capture('stores-error', 'Enter a number from 0 to 40.');
      await app.tapRadio('Honey frames', '4.5');
      await app.tapRadio('Pollen', 'Adequate');
      await capture('stores', '3 of 7');
      await app.tapButtons('Next');
      await capture('strength-unset', '4 of 7');
      await app.tapSlider(7);
      await capture('strength', '4 of 7');
      await app.tapButtons('Next');
      await app.tapRadio('Method', 'Alcohol wash');
      await app.getField('Mites counted').fill('8');
      await app.tapButtons('Increase Mites counted');
      await capture('varroa', '3.0%');
      await app.tapButtons('Next', 'Add feeding');
      await app.tapRadio('Type', '1:1 syrup');
      await app.tapRadio('Amount', '2');
      await capture('feeding', 'Save feeding');
      await app.tapButtons('Save feeding', 'Add treatment');
      await app.tapRadio('Recent products', /^Formic Pro/);
      await capture('treatment', 'Remind me');
      await app.tapButtons('Batch, supplier and withdrawal');
      await capture('treatment-details', 'Supplier');
      await app.tapButtons('Save treatment');
      await capture('care', '6 of 7');
      await app.tapButtons('Next');
      await app.tapRadio('Temperament', 'Calm');
      await app.tapRadio('Weather', 'Sunny');
      await app.tapRadio('Wind', 'Light');
      await app.tapButtons('Increase Temperature');
      await capture('conditions', '7 of 7');
      await app.tapButtons('Today');
      await capture('date', 'Date of visit');
      await app.tapButtons('Cancel', 'Next');
      await capture('finish', 'No reminder');
      await app.tapButtons('7 days');
      await capture('next-hive', 'Not yet inspected today');
      await app.tapButtons(/^Next hive/);
      await enterMinimalVisit(app);
      await app.tapButtons('Back');
      await capture('prefilled-weather', /^Filled in from/);
      await app.tapButtons('Today');
      await app.tapRadio('Day', 'June 1');
      await app.tapButtons('Done', 'Next');
      await capture('finish-back-dated', 'Save inspection');
    },
  },
  {
    name: 'quick-visit',
    async run(app, capture) {
      await app.tapButtons('Quick visit');
      await app.tap(app.getControl('checkbox', /^All of Home orchard/));
      await capture('hives', 'Which hives?');
      await app.tapButtons('Continue with 3 hives', 'Save for 3 hives');
      await capture('empty-error', /^Add something to record/);
      await app.tapButtons('Add treatment');
      await app.tapRadio('Recent products', /^Formic Pro/);
      await app.tapButtons('Save treatment');
      await capture('yard', 'Save for 3 hives');
      await app.tapButtons('Save for 3 hives');
      await capture('saved', 'Saved for 3 hives');
      await app.tapButtons(/^Heather/);
      await app.getHeading(/^Heather/).waitFor();
      await app.tapButtons('Quick visit');
      await app.tapRadio('Mite test', 'Sticky board');
      await app.tapButtons('Increase Mites counted', 'Increase Honey harvested');
      await capture('one-hive', 'Mite drop');
      await app.tapButtons('Save visit', /^Today.*Harvest/);
      await capture('detail', 'Harvest');
    },
  },
];
