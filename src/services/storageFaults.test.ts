import { createDealPdf, ensureCurrentPdf } from './createDealPdf';
import { saveDealPhoto } from './dealPhotos';
import { deleteDeal } from './deleteData';
import { saveSignature } from './saveSignature';
import { buildCompletedDeal, buildSignedDeal, DEAL_ID } from '../../test/builders';
import { collectFaultOutcomes, FAULT_MODES, type FaultOutcome } from '../../test/faultInjection';
import { DRAWN_SIGNATURE } from '../../test/signatureImages';
import { createTestDependencies } from '../../test/testDependencies';
import { getDealTerms } from '../domain/deal/dealTerms';

const OTHER_DEAL = buildCompletedDeal({ id: 'other' });

const OPERATIONS = [
  {
    name: 'saving a photo',
    deal: buildSignedDeal({ titlePhotoPath: `deals/${DEAL_ID}/old.jpg` }),
    runTask: async (dependencies) =>
      saveDealPhoto(
        dependencies,
        DEAL_ID,
        'title',
        await dependencies.imageEditor.normalizePhoto(),
      ),
  },
  {
    name: 'saving a signature',
    deal: buildCompletedDeal(),
    runTask: (dependencies) => saveSignature(dependencies, DEAL_ID, 'buyer', DRAWN_SIGNATURE),
  },
  {
    name: 'creating a PDF',
    deal: buildSignedDeal(),
    runTask: (dependencies) => createDealPdf(dependencies, DEAL_ID),
  },
  {
    name: 'rebuilding a PDF',
    deal: buildCompletedDeal({ pdfOutdated: true }),
    runTask: (dependencies) => ensureCurrentPdf(dependencies, DEAL_ID),
  },
  {
    name: 'deleting a deal',
    deal: buildCompletedDeal(),
    runTask: (dependencies) => deleteDeal(dependencies, DEAL_ID),
    isDeletion: true,
  },
];

describe.each(FAULT_MODES)('after a restart that follows one %s in each operation', (mode) => {
  describe.each(OPERATIONS)('of $name', ({ deal, runTask, isDeletion }) => {
    let outcomes: FaultOutcome[];

    beforeAll(async () => {
      outcomes = await collectFaultOutcomes(
        mode,
        () => createTestDependencies([deal, OTHER_DEAL]),
        runTask,
      );
      expect(outcomes.length).toBeGreaterThan(5);
    });

    it('no saved deal is lost or partly written', () => {
      for (const { deals, hasSucceeded } of outcomes) {
        const storedDeal = deals.find(({ id }) => id === DEAL_ID);
        expect(deals).toContainEqual(OTHER_DEAL);
        if (isDeletion) expect([deal, undefined]).toContainEqual(storedDeal);
        else expect(storedDeal).toMatchObject(hasSucceeded ? getDealTerms(deal) : deal);
      }
    });

    it('no row points at a missing file', () => {
      expect(outcomes.flatMap((outcome) => outcome.missingFileUris)).toEqual([]);
    });

    it('no file is orphaned', () => {
      expect(outcomes.flatMap((outcome) => outcome.orphanedFileUris)).toEqual([]);
    });
  });
});
