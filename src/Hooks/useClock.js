import { useContext } from 'react';

import { AppContext } from '../Context/AppContext';

const useClock = () => useContext(AppContext).clock;

export default useClock;
