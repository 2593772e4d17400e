import { useServices } from '../services/ServicesContext';
import { getDateFormatter, type DateFormatter } from '../utils/dateFormatter';

export function useDateFormatter(): DateFormatter {
    return getDateFormatter(useServices().locale);
}
