import { useDispatch, useSelector } from 'react-redux';
import type { AppDispatch, State } from '.';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<State>();

export const useOnline = () => useAppSelector((state) => state.network.online);
export const useToday = () => useAppSelector((state) => state.sync.today);
