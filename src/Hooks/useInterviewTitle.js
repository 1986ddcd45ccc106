import { joinDetails } from '../Utils/formatters';
import useLabel from './useLabel';

/** Returns a function that gives "INF-014 · Form title", or the form title alone. */
const useInterviewTitle = () => {
  const getLabel = useLabel();
  return ({ informantCode, formTitle }) =>
    joinDetails(informantCode, getLabel(formTitle));
};

export default useInterviewTitle;
