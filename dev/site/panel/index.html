<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Sandiq on a simulated phone</title>
    <link rel="icon" href="icon.svg" />
    <link rel="stylesheet" href="panel.css" />
    <script type="module" src="panel.js"></script>
  </head>
  <body>
    <section id="phone" aria-label="Phone" hidden>
      <div id="status-bar"><span id="time"></span><span id="signal"></span></div>
      <iframe title="Sandiq" allow="clipboard-write"></iframe>
    </section>

    <main>
      <header>
        <h1>Simulated phone</h1>
        <p id="note" role="status">Waiting for <a href="/" target="_blank">the app</a> to open.</p>
      </header>

      <div class="column">
        <section>
          <h2>Inbox</h2>
          <ul
            id="inbox"
            aria-live="polite"
            data-empty="Sign in with any mail address or mobile number. The code arrives here."
          ></ul>
        </section>
        <section>
          <h2>Notifications</h2>
          <ul id="notifications" data-empty="None yet. Seal a capsule, then move the clock."></ul>
        </section>
        <section>
          <h2>Clock</h2>
          <div class="row">
            <input type="datetime-local" name="date" aria-label="Date and time" />
            <button name="date">Now</button>
          </div>
          <div class="row" id="skips"></div>
        </section>
        <section>
          <h2>Pictures</h2>
          <div class="row">
            <button name="takeScreenshot">Take a screenshot</button>
            <button name="removeNewest">Remove the newest</button>
            <label class="button"
              >Add photos… <input type="file" name="addFiles" accept="image/*" multiple
            /></label>
            <label class="button"
              >Add screenshots…
              <input type="file" name="addScreenshotFiles" accept="image/*" multiple
            /></label>
          </div>
        </section>
      </div>

      <div class="column">
        <section id="choices"><h2>System</h2></section>
        <section>
          <h2>The app</h2>
          <div class="row">
            <button name="leave">Leave</button>
            <button name="return">Return</button>
            <button name="restart">Restart</button>
            <button name="runBackgroundTask">Run the background task</button>
            <button name="enrolAnother">Enrol another face or finger</button>
          </div>
          <div class="row">
            <button name="reinstall" data-question="Erase the app’s data, the vault included?">
              Reinstall
            </button>
            <button
              name="reset"
              data-question="Erase the app’s data and bring back the first photos?"
            >
              Reset the phone
            </button>
          </div>
        </section>
      </div>
    </main>
  </body>
</html>
