import { printAsync } from 'expo-print';

import { printing } from '../../../src/services/device/printing';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

const createPrintError = (code) => Object.assign(new Error(code), { code });

describe('printHtml', () => {
  it('resolves when the user closes the print dialog', async () => {
    printAsync.mockRejectedValue(createPrintError('ERR_PRINT_INCOMPLETE'));

    await expect(printing.printHtml('<p>Label</p>')).resolves.toBeUndefined();
  });

  it('rejects when the print job fails', async () => {
    printAsync.mockRejectedValue(createPrintError('ERR_PRINTING_JOB_FAILED'));

    await expect(printing.printHtml('<p>Label</p>')).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
  });
});
