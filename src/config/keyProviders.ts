import type { ApiKeyProvider, NationalProvider } from "@/types/apiKeys";

/** The organisations that issue keys, and the pages that the app opens in the browser. */
export const KEY_PROVIDERS: Record<ApiKeyProvider, { name: string; homeUrl: string; signUpUrl: string }> = {
  spain: {
    name: "AEMET",
    homeUrl: "https://www.aemet.es",
    signUpUrl: "https://opendata.aemet.es/centrodedescargas/altaUsuario",
  },
  france: {
    name: "Météo-France",
    homeUrl: "https://meteofrance.com",
    signUpUrl: "https://portail-api.meteofrance.fr",
  },
  openaq: { name: "OpenAQ", homeUrl: "https://openaq.org", signUpUrl: "https://explore.openaq.org/register" },
};

export const WARNING_PAGE_URLS: Record<NationalProvider, string> = {
  spain: "https://www.aemet.es/es/eltiempo/prediccion/avisos",
  france: "https://vigilance.meteofrance.fr",
};
