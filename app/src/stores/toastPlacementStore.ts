import { without } from 'es-toolkit';
import { create } from 'zustand';

/** A number is the distance from the bottom of the screen to the top of some controls. */
type ReservedArea = number | 'sheet' | 'screen';

const useToastPlacementStore = create<{ reservations: { area: ReservedArea }[] }>(() => ({
  reservations: [],
}));

/** Keeps toasts out of `area` until the returned function is called. */
export function reserveBottomArea(area: ReservedArea): () => void {
  const reservation = { area };
  useToastPlacementStore.setState(({ reservations }) => ({
    reservations: [...reservations, reservation],
  }));

  return () =>
    useToastPlacementStore.setState(({ reservations }) => ({
      reservations: without(reservations, reservation),
    }));
}

export function useReservedBottomArea(): ReservedArea {
  return useToastPlacementStore(({ reservations }) => {
    const areas = reservations.map(({ area }) => area);
    if (areas.every((area) => typeof area === 'number')) {
      return Math.max(0, ...areas);
    }
    return areas.includes('screen') ? 'screen' : 'sheet';
  });
}
