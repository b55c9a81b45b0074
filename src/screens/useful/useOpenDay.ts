import { useNavigation } from "@react-navigation/native";
import type { IsoDate } from "@/types";

export function useOpenDay(): (date: IsoDate) => void {
  const navigation = useNavigation();
  return (date) => navigation.navigate("HistoryDay", { date });
}
