openapi: 3.0.3
info:
  title: Oriste API
  version: 0.1.0
paths:
  /account:
    get:
      operationId: accountRetrieve
      tags:
      - account
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
    patch:
      operationId: accountPartialUpdate
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - account
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedAccountRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        '204':
          description: The Idempotency-Key was already applied
    delete:
      operationId: accountDestroy
      tags:
      - account
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /account/onboarding:
    post:
      operationId: accountOnboardingCreate
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - account
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AccountRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
        '204':
          description: The Idempotency-Key was already applied
  /auth/code:
    post:
      operationId: authCodeCreate
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInCodeRequest'
        required: true
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /auth/sign-out:
    post:
      operationId: authSignOutCreate
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - auth
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /auth/verify:
    post:
      operationId: authVerifyCreate
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerificationRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /devices:
    get:
      operationId: devicesList
      tags:
      - devices
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Device'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /devices/{id}:
    delete:
      operationId: devicesDestroy
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - devices
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /devices/current:
    patch:
      operationId: devicesCurrentPartialUpdate
      tags:
      - devices
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedDeviceTokensRequest'
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /subscription:
    get:
      operationId: subscriptionRetrieve
      tags:
      - subscription
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Subscription'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /subscription/orders:
    post:
      operationId: subscriptionOrdersCreate
      tags:
      - subscription
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OrderRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Subscription'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
  /sync:
    get:
      operationId: syncRetrieve
      parameters:
      - in: query
        name: cursor
        schema:
          oneOf:
          - type: string
            pattern: ^[0-9a-f]{32}\.[0-9]{1,18}$
          - type: string
            maxLength: 0
      tags:
      - sync
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SyncPage'
          description: ''
        4XX:
          description: Refused
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorEnvelope'
components:
  schemas:
    Account:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        email:
          type: string
          format: email
          readOnly: true
        isOnboarded:
          type: boolean
          readOnly: true
        businessName:
          type: string
          maxLength: 80
        trade:
          $ref: '#/components/schemas/TradeEnum'
        vatNumber:
          type: string
          maxLength: 20
        defaultVatRateBps:
          type: integer
          maximum: 3000
          minimum: 0
        businessNumber:
          type: string
          nullable: true
          readOnly: true
        timezone:
          type: string
          maxLength: 64
        language:
          $ref: '#/components/schemas/LanguageEnum'
        workingHours:
          type: array
          items:
            $ref: '#/components/schemas/WorkingHours'
        closedOnHolidays:
          type: boolean
        holidays:
          type: array
          items:
            type: string
            format: date
          readOnly: true
        timeOffUntil:
          type: string
          format: date
          nullable: true
        outOfHoursReply:
          type: string
          maxLength: 500
        missedCallReply:
          type: string
          maxLength: 500
        timeOffReply:
          type: string
          maxLength: 500
        recordAnnouncement:
          type: boolean
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - businessName
      - businessNumber
      - closedOnHolidays
      - createdAt
      - defaultVatRateBps
      - email
      - holidays
      - id
      - isOnboarded
      - language
      - missedCallReply
      - outOfHoursReply
      - recordAnnouncement
      - timeOffReply
      - timeOffUntil
      - timezone
      - trade
      - vatNumber
      - workingHours
    AccountRequest:
      type: object
      properties:
        businessName:
          type: string
          minLength: 1
          maxLength: 80
        trade:
          $ref: '#/components/schemas/TradeEnum'
        vatNumber:
          type: string
          maxLength: 20
        defaultVatRateBps:
          type: integer
          maximum: 3000
          minimum: 0
        timezone:
          type: string
          minLength: 1
          maxLength: 64
        language:
          $ref: '#/components/schemas/LanguageEnum'
        workingHours:
          type: array
          items:
            $ref: '#/components/schemas/WorkingHoursRequest'
        closedOnHolidays:
          type: boolean
        timeOffUntil:
          type: string
          format: date
          nullable: true
        outOfHoursReply:
          type: string
          minLength: 1
          maxLength: 500
        missedCallReply:
          type: string
          maxLength: 500
        timeOffReply:
          type: string
          minLength: 1
          maxLength: 500
        recordAnnouncement:
          type: boolean
      required:
      - businessName
      - trade
    Device:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          maxLength: 100
        platform:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/PlatformEnum'
          - $ref: '#/components/schemas/NullEnum'
        lastSeenAt:
          type: string
          format: date-time
        createdAt:
          type: string
          format: date-time
        isCurrent:
          type: boolean
          readOnly: true
      required:
      - createdAt
      - id
      - isCurrent
      - lastSeenAt
      - name
      - platform
    Error:
      type: object
      properties:
        code:
          type: string
        detail:
          type: string
        attr:
          type: string
          nullable: true
      required:
      - attr
      - code
      - detail
    ErrorEnvelope:
      type: object
      properties:
        type:
          type: string
        errors:
          type: array
          items:
            $ref: '#/components/schemas/Error'
      required:
      - errors
      - type
    Event:
      type: object
      properties:
        type:
          $ref: '#/components/schemas/EventTypeEnum'
        version:
          type: integer
        recordId:
          type: string
          format: uuid
          nullable: true
        clientId:
          type: string
          format: uuid
          nullable: true
      required:
      - clientId
      - recordId
      - type
      - version
    EventTypeEnum:
      enum:
      - call.incoming
      - call.missed
      - call.summary
      - message.received
      - message.status
      - quote.status
      - request.answered
      - sync.changed
      type: string
    LanguageEnum:
      enum:
      - el
      - en
      type: string
    NullEnum:
      enum:
      - null
    Order:
      type: object
      properties:
        planId:
          $ref: '#/components/schemas/PlanEnum'
        status:
          allOf:
          - $ref: '#/components/schemas/OrderStatusEnum'
          readOnly: true
      required:
      - planId
      - status
    OrderRequest:
      type: object
      properties:
        planId:
          $ref: '#/components/schemas/PlanEnum'
      required:
      - planId
    OrderStatusEnum:
      enum:
      - pending
      - confirmed
      - refused
      type: string
    PatchedAccountRequest:
      type: object
      properties:
        businessName:
          type: string
          minLength: 1
          maxLength: 80
        trade:
          $ref: '#/components/schemas/TradeEnum'
        vatNumber:
          type: string
          maxLength: 20
        defaultVatRateBps:
          type: integer
          maximum: 3000
          minimum: 0
        timezone:
          type: string
          minLength: 1
          maxLength: 64
        language:
          $ref: '#/components/schemas/LanguageEnum'
        workingHours:
          type: array
          items:
            $ref: '#/components/schemas/WorkingHoursRequest'
        closedOnHolidays:
          type: boolean
        timeOffUntil:
          type: string
          format: date
          nullable: true
        outOfHoursReply:
          type: string
          minLength: 1
          maxLength: 500
        missedCallReply:
          type: string
          maxLength: 500
        timeOffReply:
          type: string
          minLength: 1
          maxLength: 500
        recordAnnouncement:
          type: boolean
    PatchedDeviceTokensRequest:
      type: object
      properties:
        platform:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/PlatformEnum'
          - $ref: '#/components/schemas/NullEnum'
        pushToken:
          type: string
          maxLength: 1024
        voipToken:
          type: string
          maxLength: 1024
    Plan:
      type: object
      properties:
        id:
          $ref: '#/components/schemas/PlanEnum'
        priceCents:
          type: integer
        monthCount:
          type: integer
      required:
      - id
      - monthCount
      - priceCents
    PlanEnum:
      enum:
      - monthly
      - yearly
      type: string
    PlatformEnum:
      enum:
      - ios
      - android
      type: string
    Session:
      type: object
      properties:
        token:
          type: string
        deviceId:
          type: string
          format: uuid
        account:
          $ref: '#/components/schemas/Account'
      required:
      - account
      - deviceId
      - token
    SignInCodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        language:
          allOf:
          - $ref: '#/components/schemas/LanguageEnum'
          default: el
      required:
      - email
    Subscription:
      type: object
      properties:
        status:
          $ref: '#/components/schemas/SubscriptionStatusEnum'
        planId:
          nullable: true
          oneOf:
          - $ref: '#/components/schemas/PlanEnum'
          - $ref: '#/components/schemas/NullEnum'
        expiresAt:
          type: string
          format: date-time
        order:
          allOf:
          - $ref: '#/components/schemas/Order'
          nullable: true
        plans:
          type: array
          items:
            $ref: '#/components/schemas/Plan'
        paymentInstructions:
          type: string
      required:
      - expiresAt
      - order
      - paymentInstructions
      - planId
      - plans
      - status
    SubscriptionStatusEnum:
      enum:
      - trial
      - active
      - expired
      type: string
    SyncPage:
      type: object
      properties:
        cursor:
          type: string
        version:
          type: integer
        latestVersion:
          type: integer
        hasMore:
          type: boolean
        reset:
          type: boolean
        tombstones:
          type: array
          items:
            $ref: '#/components/schemas/Tombstone'
        accounts:
          type: array
          items:
            $ref: '#/components/schemas/Account'
      required:
      - accounts
      - cursor
      - hasMore
      - latestVersion
      - reset
      - tombstones
      - version
    Tombstone:
      type: object
      properties:
        collection:
          type: string
        id:
          type: string
          format: uuid
        mergedInto:
          type: string
          format: uuid
          nullable: true
      required:
      - collection
      - id
      - mergedInto
    TradeEnum:
      enum:
      - plumber
      - electrician
      - refrigeration
      - other
      type: string
    VerificationRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
          maxLength: 20
        deviceName:
          type: string
          default: ''
          maxLength: 100
        platform:
          $ref: '#/components/schemas/PlatformEnum'
      required:
      - code
      - email
    WorkingHours:
      type: object
      properties:
        weekday:
          type: integer
          maximum: 6
          minimum: 0
        open:
          type: boolean
        start:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        end:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        secondStart:
          type: string
          nullable: true
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        secondEnd:
          type: string
          nullable: true
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
      required:
      - end
      - open
      - secondEnd
      - secondStart
      - start
      - weekday
    WorkingHoursRequest:
      type: object
      properties:
        weekday:
          type: integer
          maximum: 6
          minimum: 0
        open:
          type: boolean
        start:
          type: string
          minLength: 1
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        end:
          type: string
          minLength: 1
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        secondStart:
          type: string
          nullable: true
          minLength: 1
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        secondEnd:
          type: string
          nullable: true
          minLength: 1
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
      required:
      - end
      - open
      - start
      - weekday
  securitySchemes:
    tokenAuth:
      type: http
      scheme: bearer
