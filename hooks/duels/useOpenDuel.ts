import { StackActions, useNavigation } from '@react-navigation/native';

/** Leaves a form for a duel's screen, so that Back never returns to the form. */
export function useOpenDuel() {
  const navigation = useNavigation();
  return (id: string, repeated = false) =>
    navigation.dispatch(StackActions.popTo('Duel', { id, ...(repeated && { repeated }) }));
}
