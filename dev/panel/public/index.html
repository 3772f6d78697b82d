<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Simulator panel · Longthrow</title>
    <link rel="icon" href="/logo.svg" />
    <link rel="stylesheet" href="/panel.css" />
    <script type="module" src="/panel.js"></script>
  </head>
  <body>
    <header>
      <img src="/logo.svg" alt="" width="40" height="40" />
      <h1>
        Simulated <span id="model">console</span> <small id="song"></small>
      </h1>
      <p id="error" role="alert"></p>
      <button id="power" data-action="togglePower">Switch off</button>
      <button id="cable" data-action="toggleCable">Unplug USB</button>
    </header>
    <main>
      <section class="mixer" aria-label="Mixer">
        <nav id="pages" aria-label="Channels"></nav>
        <div id="strips"></div>
        <p id="no-mixer" hidden>
          This model's mixer has no known MIDI messages.
        </p>
      </section>
      <aside>
        <section class="card">
          <h2>Transport · <span id="transport-state"></span></h2>
          <p id="time">0:00</p>
          <div class="buttons">
            <button data-action="returnToZero">Zero</button>
            <button data-action="rewind" data-state="rewind">Rewind</button>
            <button data-action="fastForward" data-state="ffwd">Forward</button>
            <button data-action="stop">Stop</button>
            <button data-action="play" data-state="playing">Play</button>
            <button data-action="record" data-state="recording" class="danger">
              Record
            </button>
          </div>
        </section>
        <section class="card">
          <h2><label for="scene">Scene</label></h2>
          <div class="buttons">
            <select id="scene"></select>
            <button data-action="storeScene">Store</button>
            <button data-action="recallScene">Recall</button>
          </div>
        </section>
        <section class="card">
          <h2>Load a song</h2>
          <div class="buttons">
            <button data-action="loadDemoSong">Demo</button>
            <button data-action="loadEmptySong">Empty</button>
            <button data-action="loadFactorySong">Factory settings</button>
          </div>
        </section>
        <section class="card">
          <h2>Received messages</h2>
          <dl id="counters"></dl>
          <button data-action="clearCounters">Clear</button>
        </section>
      </aside>
    </main>
    <template id="strip">
      <div class="strip card" role="group">
        <select data-control="track" aria-label="Record to track"></select>
        <input
          data-control="pan"
          type="range"
          min="1"
          max="127"
          aria-label="Pan" />
        <output></output>
        <input
          data-control="fader"
          type="range"
          min="0"
          max="127"
          aria-label="Fader" />
        <button data-control="mute" class="danger">Mute</button>
        <strong></strong>
      </div>
    </template>
  </body>
</html>
