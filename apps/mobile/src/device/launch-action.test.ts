import { requireOptionalNativeModule } from 'expo';

import { getIosLaunchAction } from './launch-action';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));

describe('getIosLaunchAction', () => {
  it('ignores an action chosen after launch', () => {
    const getLatestActionId = jest.fn().mockReturnValueOnce('scan').mockReturnValue('manual');
    requireOptionalNativeModule.mockReturnValue({ getLatestActionId });
    getIosLaunchAction();

    expect(getIosLaunchAction()).toEqual({ id: 'scan' });
  });
});
