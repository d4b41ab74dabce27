import { eraseBankDetails } from './service.js';

export default [{ name: 'eraseBankDetails', run: eraseBankDetails, schedule: '40 * * * *' }];
