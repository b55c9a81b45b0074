import type { CoreServices } from "../createCoreServices";
import type { ClimateRepository } from "./createClimateRepository";
import type { RunDownloadJob } from "./createDownloadQueue";

/** The dependencies that the climate operations share. */
export interface ClimateContext extends Pick<CoreServices, "store" | "clock" | "openMeteo"> {
  repository: ClimateRepository;
  runDownloadJob: RunDownloadJob;
}
