appId: app.thenar.notes
name: Sign a note and find it after a restart
---
- launchApp:
      clearState: true
- tapOn: Set up my practice
- tapOn:
      below: Practice name
- inputText: Harbour Clinic
- pressKey: Enter
- inputText: Dana Whitfield
- tapOn: Continue
- tapOn: Massage therapist
- tapOn: Continue
- tapOn: SOAP
- tapOn: Continue
- repeat:
      times: 2
      commands:
          - tapOn: { text: '7', repeat: 4 }
          - tapOn: Continue
- tapOn: { text: Not now, optional: true }
- tapOn: Agree and start

- tapOn: New note
- tapOn: Search, or type a new name
- inputText: Alex Rivera
- tapOn: .*as a new client
- tapOn:
      below: Subjective
- inputText: Neck ache after desk work.
- hideKeyboard
- tapOn: Sign note
- tapOn: Sign and lock
- assertVisible: Signed and locked

- launchApp
- tapOn: { text: '7', repeat: 4 }
- tapOn: Clients
- tapOn: Alex Rivera.*
- assertVisible: .*Neck ache after desk work.*
