/** The dev servers keep fixed offsets from the API's port, so one variable moves them all. */
export function getDevPorts(apiPort: number): { api: number; metro: number; preview: number } {
  return { api: apiPort, metro: apiPort + 81, preview: apiPort + 82 };
}
