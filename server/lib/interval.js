/** Runs `task` `intervalMs` after its previous run has ended. Returns a function that stops it. */
export function startInterval(task, intervalMs, handleError) {
  let isStopped = false;
  const timer = setTimeout(async () => {
    await task().catch(handleError);
    if (!isStopped) timer.refresh();
  }, intervalMs);

  return function stopInterval() {
    isStopped = true;
    clearTimeout(timer);
  };
}
