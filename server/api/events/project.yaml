# Payloads of projects and scenes. docs/projects.md lists the state paths.
components:
  schemas:
    ProjectEvent:
      description: The payloads of the events `project` and `scene`, their results, and the values that they publish.
      oneOf:
        - $ref: '#/components/schemas/ProjectRequest'
        - $ref: '#/components/schemas/ProjectSendRequest'
        - $ref: '#/components/schemas/SceneRequest'
        - $ref: '#/components/schemas/SceneRecallRequest'
        - $ref: '#/components/schemas/ConsoleSceneRequest'
        - $ref: '#/components/schemas/RecallPreview'
        - $ref: '#/components/schemas/RecallResult'
        - $ref: '#/components/schemas/RecallStatus'
        - $ref: '#/components/schemas/ProjectSummary'
        - $ref: '#/components/schemas/SceneSummary'

    ProjectRequest:
      description: create and duplicate are acknowledged with `{id}`. Each is acknowledged once it is on the disk.
      type: object
      required: [action]
      properties:
        action: {type: string, enum: [create, open, rename, duplicate, delete, keepConsole, sendMarkers]}
        id: {type: string, description: 'For open, rename, duplicate and delete.'}
        name: {type: string, minLength: 1, maxLength: 60, description: 'For create, rename and duplicate.'}

    ProjectSendRequest:
      description: Compares the open project with the console (RecallPreview), or sends it (RecallResult).
      allOf:
        - $ref: '#/components/schemas/RecallOptions'
        - type: object
          required: [action]
          properties:
            action: {type: string, enum: [preview, send]}

    SceneRequest:
      description: store is acknowledged with `{id}`, once the scene is on the disk.
      type: object
      required: [action]
      properties:
        action: {type: string, enum: [store, overwrite, rename, move, delete, cancelRecall, undoRecall]}
        id: {type: string, description: 'For overwrite, rename, move and delete.'}
        name: {type: string, minLength: 1, maxLength: 60, description: For store and rename.}
        index: {type: integer, minimum: 0, description: For move. Automatic scenes are not counted.}
        isConfirmed: {type: boolean}

    SceneRecallRequest:
      description: Acknowledged with a RecallPreview, or with a RecallResult once the writes are queued.
      allOf:
        - $ref: '#/components/schemas/RecallOptions'
        - type: object
          required: [action, id]
          properties:
            action: {type: string, enum: [preview, recall]}
            id: {type: string}

    ConsoleSceneRequest:
      description: Without isConfirmed it fails with the reason consoleScene, and the details musicianNames and isRunning.
      type: object
      required: [action, number]
      properties:
        action: {type: string, enum: [recallConsole]}
        number: {type: integer, minimum: 1, maximum: 100, description: The program number plus 1.}
        isConfirmed: {type: boolean}

    RecallScope:
      type: string
      enum: [faders, mutes, eq, dynamics, sends, effects, routing, vTracks]

    RecallOptions:
      type: object
      properties:
        scopes:
          description: By default all but routing and vTracks, which only a project holds.
          type: array
          items: {$ref: '#/components/schemas/RecallScope'}
        includesClaimedBuses: {type: boolean}
        includesUnverifiedMutes: {type: boolean, description: Also send the mutes that could disarm a track.}
        isConfirmed: {type: boolean}

    RecallPreview:
      type: object
      required: [scopes, skipped, musicianNames]
      properties:
        scopes:
          description: By RecallScope. A scope in which nothing changes is absent.
          type: object
          additionalProperties:
            type: object
            required: [count, changes]
            properties:
              count: {type: integer}
              changes:
                type: array
                maxItems: 200
                items: {$ref: '#/components/schemas/RecallChange'}
        skipped: {$ref: '#/components/schemas/RecallSkips'}
        musicianNames:
          description: Those whose headphone mix differs from the recalled one.
          type: array
          items: {type: string}
        otherModelName: {type: string}
        missingMarkerCount: {type: integer, description: Only for a project.}

    RecallChange:
      type: object
      required: [path, from, to]
      properties:
        path: {type: string}
        label: {type: string, description: The name of an effect parameter.}
        from: {nullable: true, description: Null while unknown. A level is in dB.}
        to: {}

    RecallSkips:
      description: 'By reason: otherModel, unavailable, effectUnavailable, safeChannel, claimedBus, armedTrack or unverifiedMute.'
      type: object
      additionalProperties:
        type: object
        required: [count, scopes]
        properties:
          count: {type: integer}
          scopes:
            type: array
            items: {$ref: '#/components/schemas/RecallScope'}

    RecallResult:
      type: object
      required: [changeCount, skipped]
      properties:
        changeCount: {type: integer}
        skipped: {$ref: '#/components/schemas/RecallSkips'}

    RecallStatus:
      description: The value at the path recall.
      type: object
      required: [id, kind, name, state, progress, canUndo, failedEffectCount]
      properties:
        id: {type: string}
        kind: {type: string, enum: [scene, project, undo]}
        name: {type: string}
        state: {type: string, enum: [running, done, cancelled, interrupted]}
        progress: {type: number, minimum: 0, maximum: 1}
        canUndo: {type: boolean}
        failedEffectCount: {type: integer}

    ProjectSummary:
      description: An entry at the path projects.
      type: object
      required: [id, name, updatedAt, songKey, songName]
      properties:
        id: {type: string}
        name: {type: string}
        updatedAt: {type: string, format: date-time}
        songKey: {type: string}
        songName: {type: string}

    SceneSummary:
      description: An entry at the path scenes.
      type: object
      required: [id, name, createdAt, modelId]
      properties:
        id: {type: string}
        name: {type: string}
        createdAt: {type: string, format: date-time}
        modelId: {type: string}
        automaticReason: {type: string, enum: [resync, songChange, consoleScene, projectMix, backup]}
