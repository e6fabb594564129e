/** Lets time pass, running the timers and promises that fall within it. */
export async function pass(seconds = 0): Promise<void> {
  await jest.advanceTimersByTimeAsync(seconds * 1000);
}
