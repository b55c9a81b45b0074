import type { Language } from "@/types";
import type { WidgetKind } from "@/types/widgets";
import nextDaysDe from "../../../assets/widgets/de/nextDays.png";
import onThisDayDe from "../../../assets/widgets/de/onThisDay.png";
import todayCurveDe from "../../../assets/widgets/de/todayCurve.png";
import todayVsNormalDe from "../../../assets/widgets/de/todayVsNormal.png";
import yearVsNormalDe from "../../../assets/widgets/de/yearVsNormal.png";
import nextDaysEn from "../../../assets/widgets/en/nextDays.png";
import onThisDayEn from "../../../assets/widgets/en/onThisDay.png";
import todayCurveEn from "../../../assets/widgets/en/todayCurve.png";
import todayVsNormalEn from "../../../assets/widgets/en/todayVsNormal.png";
import yearVsNormalEn from "../../../assets/widgets/en/yearVsNormal.png";
import nextDaysEs from "../../../assets/widgets/es/nextDays.png";
import onThisDayEs from "../../../assets/widgets/es/onThisDay.png";
import todayCurveEs from "../../../assets/widgets/es/todayCurve.png";
import todayVsNormalEs from "../../../assets/widgets/es/todayVsNormal.png";
import yearVsNormalEs from "../../../assets/widgets/es/yearVsNormal.png";
import nextDaysFr from "../../../assets/widgets/fr/nextDays.png";
import onThisDayFr from "../../../assets/widgets/fr/onThisDay.png";
import todayCurveFr from "../../../assets/widgets/fr/todayCurve.png";
import todayVsNormalFr from "../../../assets/widgets/fr/todayVsNormal.png";
import yearVsNormalFr from "../../../assets/widgets/fr/yearVsNormal.png";
import nextDaysIt from "../../../assets/widgets/it/nextDays.png";
import onThisDayIt from "../../../assets/widgets/it/onThisDay.png";
import todayCurveIt from "../../../assets/widgets/it/todayCurve.png";
import todayVsNormalIt from "../../../assets/widgets/it/todayVsNormal.png";
import yearVsNormalIt from "../../../assets/widgets/it/yearVsNormal.png";
import nextDaysPt from "../../../assets/widgets/pt/nextDays.png";
import onThisDayPt from "../../../assets/widgets/pt/onThisDay.png";
import todayCurvePt from "../../../assets/widgets/pt/todayCurve.png";
import todayVsNormalPt from "../../../assets/widgets/pt/todayVsNormal.png";
import yearVsNormalPt from "../../../assets/widgets/pt/yearVsNormal.png";

export const WIDGET_PREVIEW_ASSETS: Record<WidgetKind, Record<Language, number>> = {
  todayVsNormal: {
    en: todayVsNormalEn,
    es: todayVsNormalEs,
    fr: todayVsNormalFr,
    de: todayVsNormalDe,
    pt: todayVsNormalPt,
    it: todayVsNormalIt,
  },
  todayCurve: {
    en: todayCurveEn,
    es: todayCurveEs,
    fr: todayCurveFr,
    de: todayCurveDe,
    pt: todayCurvePt,
    it: todayCurveIt,
  },
  nextDays: {
    en: nextDaysEn,
    es: nextDaysEs,
    fr: nextDaysFr,
    de: nextDaysDe,
    pt: nextDaysPt,
    it: nextDaysIt,
  },
  yearVsNormal: {
    en: yearVsNormalEn,
    es: yearVsNormalEs,
    fr: yearVsNormalFr,
    de: yearVsNormalDe,
    pt: yearVsNormalPt,
    it: yearVsNormalIt,
  },
  onThisDay: {
    en: onThisDayEn,
    es: onThisDayEs,
    fr: onThisDayFr,
    de: onThisDayDe,
    pt: onThisDayPt,
    it: onThisDayIt,
  },
};
