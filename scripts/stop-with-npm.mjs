// npm gives a SIGTERM to the shell that runs its script, and some shells die without passing it on.
// `exec` would cure that, but Windows has none. So the demo stops itself once that shell is gone.
const shell = process.ppid;

setInterval(() => {
  if (process.ppid !== shell) process.kill(process.pid, "SIGTERM");
}, 100).unref();
