import type { Services } from '@/lib/services';
import { requiredContext } from './required-context';

export const [ServicesContext, useServices] = requiredContext<Services>('Services');
