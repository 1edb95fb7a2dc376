openapi: 3.0.3
info:
  title: Wrenchline API
  version: 1.0.0
paths:
  /attachments:
    get:
      operationId: attachments_list
      parameters:
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - name: offset
        required: false
        in: query
        description: The initial index from which to return the results.
        schema:
          type: integer
      - in: query
        name: parentId
        schema:
          type: string
          format: uuid
      tags:
      - attachments
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedAttachmentList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: attachments_create
      description: Stores a photo or document. A repeated `id` returns the stored
        attachment with 200.
      tags:
      - attachments
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/AttachmentRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Attachment'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Attachment'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /attachments/{id}:
    delete:
      operationId: attachments_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - attachments
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /attachments/{id}/file:
    get:
      operationId: attachments_file_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - attachments
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /attachments/{id}/thumbnail:
    get:
      operationId: attachments_thumbnail_retrieve
      description: Returns a small version of a photo. A document has none.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - attachments
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/login:
    post:
      operationId: auth_login_create
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CredentialsRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/refresh:
    post:
      operationId: auth_refresh_create
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/reset-confirm:
    post:
      operationId: auth_reset_confirm_create
      description: Sets the password with a reset or invitation code, and ends all
        earlier sessions.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeConfirmationRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/reset-request:
    post:
      operationId: auth_reset_request_create
      description: Mails a reset code. The response is the same for known and unknown
        addresses.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordResetRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /codes:
    get:
      operationId: codes_list
      parameters:
      - in: query
        name: active
        schema:
          type: boolean
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: list
        schema:
          type: string
          x-spec-enum-id: 3c287993ebeeff17
          enum:
          - cause
          - fault
          - feedback
      - name: offset
        required: false
        in: query
        description: The initial index from which to return the results.
        schema:
          type: integer
      tags:
      - codes
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedCodeList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: codes_create
      tags:
      - codes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Code'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /codes/{id}:
    get:
      operationId: codes_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - codes
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Code'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: codes_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - codes
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedCodeRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Code'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: codes_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - codes
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /codes/starter:
    post:
      operationId: codes_starter_create
      description: Adds general-purpose codes to all three lists. Existing codes stay
        as they are.
      tags:
      - codes
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StarterCodes'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /diagnostics:
    post:
      operationId: diagnostics_create
      description: Stores an error report of at most 16 KiB for 90 days. A client
        may send 60 an hour.
      tags:
      - diagnostics
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ErrorReportRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /events:
    get:
      operationId: events_list
      parameters:
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: objectId
        schema:
          type: string
          format: uuid
      - name: offset
        required: false
        in: query
        description: The initial index from which to return the results.
        schema:
          type: integer
      - in: query
        name: type
        schema:
          type: string
          x-spec-enum-id: 025c99f0f7c50575
          enum:
          - acceptance
          - audit_action
          - conversion
          - fault
          - other
          - repair
      - in: query
        name: workOrderId
        schema:
          type: string
          format: uuid
      tags:
      - events
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedEventList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: events_create
      tags:
      - events
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EventRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Event'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /events/{id}:
    get:
      operationId: events_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Event'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /events/{id}/void:
    post:
      operationId: events_void_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - events
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EventVoidRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Event'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /generate:
    post:
      operationId: generate_create
      description: Creates the orders of all plans that have fallen due.
      tags:
      - generate
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GenerationResult'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /health:
    get:
      operationId: health_retrieve
      description: Answers 200 while the database works, since every request works
        without Redis.
      tags:
      - health
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /imports:
    post:
      operationId: imports_create
      description: Reads a file and keeps its sheets for 24 hours. Imports nothing.
      tags:
      - imports
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/ImportFileRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportUpload'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /imports/{id}/commit:
    post:
      operationId: imports_commit_create
      description: Imports the rows in one transaction. A retry returns the first
        result.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - imports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ImportOptionsRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportResult'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /imports/{id}/preview:
    post:
      operationId: imports_preview_create
      description: Returns what a commit with the same body would do, or a question
        to answer first.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - imports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ImportOptionsRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportPreview'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /imports/template:
    get:
      operationId: imports_template_retrieve
      description: Returns a workbook with the column names and example rows.
      parameters:
      - in: query
        name: kind
        schema:
          enum:
          - objects
          - plans
          type: string
          x-spec-enum-id: 3319638bd9da89ff
          minLength: 1
        required: true
      tags:
      - imports
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me:
    get:
      operationId: me_retrieve
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: me_partial_update
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedProfileRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/password:
    post:
      operationId: me_password_create
      description: Changes the password, ends all sessions of the caller and returns
        a new one.
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordChangeRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /objects:
    get:
      operationId: objects_list
      parameters:
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - name: offset
        required: false
        in: query
        description: The initial index from which to return the results.
        schema:
          type: integer
      - in: query
        name: parentId
        schema:
          type: string
          format: uuid
      - in: query
        name: status
        schema:
          type: string
          x-spec-enum-id: 8000d51e36c28214
          enum:
          - active
          - out_of_service
          - retired
      - in: query
        name: type
        schema:
          type: string
          x-spec-enum-id: dac7b404e65c21d7
          enum:
          - assembly
          - building
          - machine
          - measuring_instrument
          - other
          - plant
          - site
          - tool
      tags:
      - objects
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedMaintenanceObjectList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: objects_create
      tags:
      - objects
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MaintenanceObjectRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MaintenanceObject'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /objects/{id}:
    get:
      operationId: objects_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - objects
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MaintenanceObject'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: objects_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - objects
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedMaintenanceObjectRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MaintenanceObject'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: objects_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - objects
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /objects/{id}/affected-work:
    get:
      operationId: objects_affected_work_retrieve
      description: Returns the orders and events that used the instrument since it
        last passed.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          default: ''
        description: The `nextCursor` of the previous page.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 500
          minimum: 1
          default: 50
      tags:
      - objects
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AffectedWorkPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /objects/{id}/affected-work/export:
    get:
      operationId: objects_affected_work_export_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - objects
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /objects/{id}/duplicate:
    post:
      operationId: objects_duplicate_create
      description: Copies the object and its plans under a new code. A repeated `id`
        answers 200.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - objects
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DuplicationRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MaintenanceObject'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MaintenanceObject'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /objects/{id}/history:
    get:
      operationId: objects_history_retrieve
      description: Returns the object's orders, events and logged changes, newest
        first.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          default: ''
        description: The `nextCursor` of the previous page.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 500
          minimum: 1
          default: 50
      tags:
      - objects
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HistoryPage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /objects/{id}/logbook:
    get:
      operationId: objects_logbook_retrieve
      description: Returns the object's history as a PDF. More than 3000 objects,
        plans, orders, steps, events, resources and changes in total are refused with
        the code `logbook_too_large`.
      parameters:
      - in: query
        name: from
        schema:
          type: string
          format: date
        description: Inclusive.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: subtree
        schema:
          type: boolean
          default: false
      - in: query
        name: to
        schema:
          type: string
          format: date
        description: Inclusive.
      tags:
      - objects
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /objects/{id}/measurements:
    get:
      operationId: objects_measurements_retrieve
      description: Returns one series for each measurement name and unit, without
        voided events.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - objects
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MeasurementSeriesList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /objects/{id}/retire:
    post:
      operationId: objects_retire_create
      description: '`orders` applies to the unfinished orders of every object that
        the request retires.'
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - objects
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RetirementRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MaintenanceObject'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /objects/labels:
    post:
      operationId: objects_labels_create
      description: Returns labels to print at 100% scale. Each QR code holds `wrenchline:object:<id>`.
      tags:
      - objects
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LabelsRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /orders:
    get:
      operationId: orders_list
      parameters:
      - in: query
        name: assigneeId
        schema:
          type: string
          format: uuid
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: objectId
        schema:
          type: string
          format: uuid
      - name: offset
        required: false
        in: query
        description: The initial index from which to return the results.
        schema:
          type: integer
      - in: query
        name: planId
        schema:
          type: string
          format: uuid
      - in: query
        name: receivedBefore
        schema:
          type: string
          format: date-time
        description: Closed orders whose `receivedAt` is earlier than this, latest
          first.
      - in: query
        name: search
        schema:
          type: string
        description: Each word must be the order's number, or occur in its title or
          its object's name or code. Case and accents are ignored.
      - in: query
        name: status
        schema:
          type: string
          x-spec-enum-id: 17df5821913ba56e
          enum:
          - cancelled
          - done
          - in_progress
          - open
      - in: query
        name: tab
        schema:
          type: string
          enum:
          - done
          - due
          - open
          - overdue
      tags:
      - orders
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedWorkOrderList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: orders_create
      tags:
      - orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/WorkOrderRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WorkOrder'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /orders/{id}:
    get:
      operationId: orders_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - orders
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WorkOrder'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: orders_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedWorkOrderRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WorkOrder'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /orders/{id}/cancel:
    post:
      operationId: orders_cancel_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CancellationRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WorkOrder'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /orders/{id}/codes:
    post:
      operationId: orders_codes_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OrderCodesRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WorkOrder'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /orders/{id}/complete:
    post:
      operationId: orders_complete_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OrderCodesRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WorkOrder'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /orders/{id}/pdf:
    get:
      operationId: orders_pdf_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - orders
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /orders/{id}/send:
    post:
      operationId: orders_send_create
      description: Queues the e-mail. `emailStatus` is `pending`, and later becomes
        `sent` or `failed`.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SendOrderRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WorkOrder'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /orders/{id}/start:
    post:
      operationId: orders_start_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - orders
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WorkOrder'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /orders/{id}/step:
    post:
      operationId: orders_step_create
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StepChangeRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WorkOrder'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /orders/bulk-update:
    post:
      operationId: orders_bulk_update_create
      description: Assigns or reschedules several unfinished orders. Their plans do
        not change.
      tags:
      - orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OrderBulkUpdateRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UpdatedOrders'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /orders/mark-printed:
    post:
      operationId: orders_mark_printed_create
      description: Clears `toPrint` on the orders.
      tags:
      - orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PrintJobRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /orders/print:
    post:
      operationId: orders_print_create
      description: Returns one PDF of the orders and leaves `toPrint` as it is. More
        than 3000 orders, steps and resources in total are refused with the code `print_job_too_large`.
      tags:
      - orders
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PrintJobRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /organisation:
    get:
      operationId: organisation_retrieve
      tags:
      - organisation
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Organisation'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: organisation_create
      tags:
      - organisation
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/OrganisationRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Organisation'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: organisation_partial_update
      tags:
      - organisation
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedOrganisationRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Organisation'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /plans:
    get:
      operationId: plans_list
      parameters:
      - in: query
        name: active
        schema:
          type: boolean
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - in: query
        name: objectId
        schema:
          type: string
          format: uuid
      - name: offset
        required: false
        in: query
        description: The initial index from which to return the results.
        schema:
          type: integer
      tags:
      - plans
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedMaintenancePlanList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: plans_create
      tags:
      - plans
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MaintenancePlanRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MaintenancePlan'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /plans/{id}:
    get:
      operationId: plans_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - plans
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MaintenancePlan'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: plans_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - plans
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedMaintenancePlanRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MaintenancePlan'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: plans_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - plans
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /plans/forecast:
    get:
      operationId: plans_forecast_retrieve
      description: Returns the due dates of orders not yet generated, if each is completed
        on time.
      parameters:
      - in: query
        name: from
        schema:
          type: string
          format: date
        description: The first day to include.
        required: true
      - in: query
        name: to
        schema:
          type: string
          format: date
        description: The last day to include, at most the end of this month next year.
        required: true
      tags:
      - plans
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Forecast'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /plans/preview:
    post:
      operationId: plans_preview_create
      description: Returns the next four due dates of a schedule, and stores nothing.
      tags:
      - plans
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PlanPreviewRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DueDates'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /printers:
    get:
      operationId: printers_list
      parameters:
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - name: offset
        required: false
        in: query
        description: The initial index from which to return the results.
        schema:
          type: integer
      tags:
      - printers
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedPrinterPresetList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: printers_create
      tags:
      - printers
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PrinterPresetRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PrinterPreset'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /printers/{id}:
    get:
      operationId: printers_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - printers
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PrinterPreset'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: printers_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - printers
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedPrinterPresetRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PrinterPreset'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: printers_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - printers
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /recipients:
    get:
      operationId: recipients_list
      parameters:
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - name: offset
        required: false
        in: query
        description: The initial index from which to return the results.
        schema:
          type: integer
      tags:
      - recipients
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedRecipientGroupList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: recipients_create
      tags:
      - recipients
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RecipientGroupRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RecipientGroup'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /recipients/{id}:
    get:
      operationId: recipients_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - recipients
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RecipientGroup'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: recipients_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - recipients
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedRecipientGroupRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RecipientGroup'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: recipients_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - recipients
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /reports/catalogue:
    get:
      operationId: reports_catalogue_retrieve
      description: Returns every key that a report definition can use, and the starter
        reports.
      tags:
      - reports
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReportCatalogue'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /reports/export:
    post:
      operationId: reports_export_create
      description: Returns a whole report as a file, or refuses one beyond the catalogue's
        `limits`.
      parameters:
      - in: query
        name: format
        schema:
          enum:
          - xlsx
          - pdf
          type: string
          x-spec-enum-id: 157e63f8e8a0a55f
          minLength: 1
        required: true
      tags:
      - reports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReportDefinitionRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/vnd.openxmlformats-officedocument.spreadsheetml.sheet:
              schema:
                type: string
                format: binary
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /reports/run:
    post:
      operationId: reports_run_create
      description: Returns one page of a report, with the totals and the chart of
        all pages.
      parameters:
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 500
          minimum: 1
          default: 50
      - in: query
        name: offset
        schema:
          type: integer
          maximum: 100000000
          minimum: 0
          default: 0
      tags:
      - reports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReportDefinitionRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReportResult'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /resources:
    get:
      operationId: resources_list
      parameters:
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - name: offset
        required: false
        in: query
        description: The initial index from which to return the results.
        schema:
          type: integer
      - in: query
        name: parentId
        schema:
          type: string
          format: uuid
      tags:
      - resources
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedResourceList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: resources_create
      tags:
      - resources
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ResourceRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Resource'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /resources/{id}:
    get:
      operationId: resources_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - resources
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Resource'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: resources_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - resources
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedResourceRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Resource'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: resources_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - resources
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /selections:
    get:
      operationId: selections_list
      parameters:
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - name: offset
        required: false
        in: query
        description: The initial index from which to return the results.
        schema:
          type: integer
      tags:
      - selections
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedSavedSelectionList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: selections_create
      tags:
      - selections
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SavedSelectionRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SavedSelection'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /selections/{id}:
    get:
      operationId: selections_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - selections
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SavedSelection'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: selections_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - selections
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedSavedSelectionRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SavedSelection'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: selections_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - selections
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sync:
    post:
      operationId: sync_create
      description: Applies operations in order. Those after a `failed` one are not
        run.
      tags:
      - sync
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PushRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PushResult'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sync/changes:
    get:
      operationId: sync_changes_retrieve
      description: Returns the records that changed after `cursor`, or all current
        ones without it.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          default: ''
          maxLength: 150
      - in: query
        name: limit
        schema:
          type: integer
          maximum: 20000
          minimum: 1
          default: 5000
      tags:
      - sync
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChangePage'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /templates:
    get:
      operationId: templates_list
      parameters:
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - name: offset
        required: false
        in: query
        description: The initial index from which to return the results.
        schema:
          type: integer
      tags:
      - templates
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedReportTemplateList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: templates_create
      tags:
      - templates
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReportTemplateRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReportTemplate'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /templates/{id}:
    get:
      operationId: templates_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - templates
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReportTemplate'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: templates_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - templates
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedReportTemplateRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReportTemplate'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: templates_destroy
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - templates
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /users:
    get:
      operationId: users_list
      parameters:
      - name: limit
        required: false
        in: query
        description: Number of results to return per page.
        schema:
          type: integer
      - name: offset
        required: false
        in: query
        description: The initial index from which to return the results.
        schema:
          type: integer
      tags:
      - users
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedUserList'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /users/{id}:
    get:
      operationId: users_retrieve
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - users
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: users_partial_update
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - users
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedUserRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /users/{id}/deactivate:
    post:
      operationId: users_deactivate_create
      description: Ends every session of the user and prevents sign-in.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - users
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DeactivationRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /users/{id}/reactivate:
    post:
      operationId: users_reactivate_create
      description: A user who has not accepted the invitation receives a new one.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - users
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /users/{id}/resend-invite:
    post:
      operationId: users_resend_invite_create
      description: Revokes the invitation code and mails a new one.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - users
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /users/{id}/revoke-invite:
    post:
      operationId: users_revoke_invite_create
      description: Unassigns and deletes an invited user. One who appears in history
        is deactivated.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - users
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /users/invite:
    post:
      operationId: users_invite_create
      description: Creates a user and mails an invitation code. A repeated `id` answers
        200.
      tags:
      - users
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InvitationRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
components:
  schemas:
    AffectedWorkPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/HistoryEntry'
        nextCursor:
          type: string
          nullable: true
          description: Null on the last page.
        since:
          type: string
          format: date-time
          nullable: true
          description: The last good calibration. If null, every use is listed.
        count:
          type: integer
          description: The number of entries on all pages.
      required:
      - count
      - nextCursor
      - results
      - since
    Attachment:
      type: object
      properties:
        id:
          type: string
          format: uuid
        version:
          type: integer
          readOnly: true
        parentType:
          enum:
          - event
          - work_order
          - object
          type: string
          x-spec-enum-id: a7177cf6fd7d5151
        parentId:
          type: string
          format: uuid
        kind:
          enum:
          - photo
          - document
          type: string
          x-spec-enum-id: 20cd5b9713eb334f
          readOnly: true
        fileName:
          type: string
          readOnly: true
        byteSize:
          type: integer
          readOnly: true
        width:
          type: integer
          readOnly: true
          nullable: true
        height:
          type: integer
          readOnly: true
          nullable: true
        createdBy:
          type: string
          format: uuid
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - byteSize
      - createdAt
      - createdBy
      - fileName
      - height
      - id
      - kind
      - parentId
      - parentType
      - version
      - width
    AttachmentRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        parentType:
          enum:
          - event
          - work_order
          - object
          type: string
          x-spec-enum-id: a7177cf6fd7d5151
        parentId:
          type: string
          format: uuid
        file:
          type: string
          format: binary
          writeOnly: true
          description: A JPEG, PNG or WebP photo or a PDF, of at most 25 MB.
      required:
      - file
      - parentId
      - parentType
    CancellationRequest:
      type: object
      properties:
        note:
          type: string
          minLength: 1
          maxLength: 4000
      required:
      - note
    ChangePage:
      type: object
      properties:
        cursor:
          type: string
          description: Pass this to get the changes after this page.
        hasMore:
          type: boolean
        reset:
          type: boolean
          description: This page starts a new replica.
        totalCount:
          type: integer
          nullable: true
          description: With `reset`, the number of records on all pages.
        organisation:
          allOf:
          - $ref: '#/components/schemas/Organisation'
          nullable: true
          description: Null if nothing changed.
        records:
          $ref: '#/components/schemas/ChangedRecords'
        tombstones:
          type: array
          items:
            $ref: '#/components/schemas/Tombstone'
      required:
      - cursor
      - hasMore
      - organisation
      - records
      - reset
      - tombstones
      - totalCount
    ChangedRecords:
      type: object
      properties:
        users:
          type: array
          items:
            $ref: '#/components/schemas/User'
        objects:
          type: array
          items:
            $ref: '#/components/schemas/MaintenanceObject'
        changes:
          type: array
          items:
            $ref: '#/components/schemas/ObjectChange'
        codes:
          type: array
          items:
            $ref: '#/components/schemas/Code'
        recipients:
          type: array
          items:
            $ref: '#/components/schemas/RecipientGroup'
        printers:
          type: array
          items:
            $ref: '#/components/schemas/PrinterPreset'
        selections:
          type: array
          items:
            $ref: '#/components/schemas/SavedSelection'
        plans:
          type: array
          items:
            $ref: '#/components/schemas/MaintenancePlan'
        orders:
          type: array
          items:
            $ref: '#/components/schemas/WorkOrder'
        events:
          type: array
          items:
            $ref: '#/components/schemas/Event'
        resources:
          type: array
          items:
            $ref: '#/components/schemas/Resource'
        attachments:
          type: array
          items:
            $ref: '#/components/schemas/Attachment'
        templates:
          type: array
          items:
            $ref: '#/components/schemas/ReportTemplate'
      required:
      - attachments
      - changes
      - codes
      - events
      - objects
      - orders
      - plans
      - printers
      - recipients
      - resources
      - selections
      - templates
      - users
    Code:
      type: object
      properties:
        id:
          type: string
          format: uuid
        version:
          type: integer
          readOnly: true
        orgId:
          type: string
          format: uuid
          readOnly: true
        list:
          enum:
          - cause
          - fault
          - feedback
          type: string
          x-spec-enum-id: 3c287993ebeeff17
        code:
          type: string
          maxLength: 20
        text:
          type: string
          maxLength: 120
        active:
          type: boolean
      required:
      - active
      - code
      - id
      - list
      - orgId
      - text
      - version
    CodeConfirmationRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 256
        code:
          type: string
          minLength: 1
          maxLength: 64
        displayName:
          type: string
          maxLength: 120
      required:
      - code
      - email
      - password
    CodeRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        list:
          enum:
          - cause
          - fault
          - feedback
          type: string
          x-spec-enum-id: 3c287993ebeeff17
        code:
          type: string
          minLength: 1
          maxLength: 20
        text:
          type: string
          minLength: 1
          maxLength: 120
        active:
          type: boolean
      required:
      - code
      - list
      - text
    CredentialsRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 256
      required:
      - email
      - password
    DeactivationRequest:
      type: object
      properties:
        reassignToId:
          type: string
          format: uuid
          nullable: true
          description: Takes over unfinished orders and plans. Null unassigns them.
            Absent, they stay.
    DueDates:
      type: object
      properties:
        dueDates:
          type: array
          items:
            type: string
            format: date
      required:
      - dueDates
    DuplicationRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        code:
          type: string
          minLength: 1
          maxLength: 20
        name:
          type: string
          minLength: 1
          maxLength: 120
      required:
      - code
    Error:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
      required:
      - code
      - fields
      - message
    ErrorReportRequest:
      type: object
      properties:
        errorClass:
          type: string
          minLength: 1
          maxLength: 100
          pattern: ^[A-Za-z_$][A-Za-z0-9_$]*$
        frames:
          type: array
          items:
            $ref: '#/components/schemas/StackFrameRequest'
          description: At most 50 frames, innermost first.
        screenName:
          oneOf:
          - type: string
            maxLength: 100
            pattern: ^[A-Za-z_$][A-Za-z0-9_$]*$
          - type: string
            maxLength: 0
        appVersion:
          type: string
          minLength: 1
          maxLength: 32
          pattern: ^[0-9]{1,4}(\.[0-9]{1,4}){0,2}(-(alpha|beta|rc)\.[0-9]{1,4})?$
        osVersion:
          type: string
          minLength: 1
          maxLength: 32
          pattern: ^([A-Za-z]{1,7} )?[0-9]{1,4}(\.[0-9]{1,4}){0,2}$
      required:
      - appVersion
      - errorClass
      - frames
      - osVersion
      - screenName
    Event:
      type: object
      properties:
        id:
          type: string
          format: uuid
        version:
          type: integer
          readOnly: true
        objectId:
          type: string
          format: uuid
        workOrderId:
          type: string
          format: uuid
          nullable: true
        followUpOrderId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        type:
          enum:
          - fault
          - repair
          - conversion
          - acceptance
          - audit_action
          - other
          type: string
          x-spec-enum-id: 025c99f0f7c50575
        occurredAt:
          type: string
          format: date-time
        description:
          type: string
          maxLength: 4000
        causeCodeId:
          type: string
          format: uuid
          nullable: true
        faultCodeId:
          type: string
          format: uuid
          nullable: true
        feedbackCodeId:
          type: string
          format: uuid
          nullable: true
        createdBy:
          type: string
          format: uuid
          readOnly: true
        receivedAt:
          type: string
          format: date-time
          readOnly: true
        voidedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        voidedBy:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        voidReason:
          type: string
          readOnly: true
      required:
      - causeCodeId
      - createdBy
      - description
      - faultCodeId
      - feedbackCodeId
      - followUpOrderId
      - id
      - objectId
      - occurredAt
      - receivedAt
      - type
      - version
      - voidReason
      - voidedAt
      - voidedBy
      - workOrderId
    EventCreateOperationRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          enum:
          - event.create
          type: string
          x-spec-enum-id: 65e2d7696c0caef5
        recordId:
          type: string
          format: uuid
          description: The record that the operation creates or changes.
        baseVersion:
          type: integer
          minimum: 0
          nullable: true
          description: The version of the affected order that the device held. For
            `resource.update` and `resource.delete`, the version of the resource serves
            too.
        recordedAt:
          type: string
          format: date-time
          description: The device time of the entry.
        payload:
          $ref: '#/components/schemas/EventRequest'
      required:
      - id
      - payload
      - recordId
      - type
    EventRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        objectId:
          type: string
          format: uuid
        workOrderId:
          type: string
          format: uuid
          nullable: true
        followUp:
          allOf:
          - $ref: '#/components/schemas/FollowUpRequest'
          writeOnly: true
          nullable: true
          description: Creates an order without a plan on the event's object.
        type:
          enum:
          - fault
          - repair
          - conversion
          - acceptance
          - audit_action
          - other
          type: string
          x-spec-enum-id: 025c99f0f7c50575
        occurredAt:
          type: string
          format: date-time
        description:
          type: string
          minLength: 1
          maxLength: 4000
        causeCodeId:
          type: string
          format: uuid
          nullable: true
        faultCodeId:
          type: string
          format: uuid
          nullable: true
        feedbackCodeId:
          type: string
          format: uuid
          nullable: true
      required:
      - description
      - objectId
      - occurredAt
      - type
    EventVoidOperationRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          enum:
          - event.void
          type: string
          x-spec-enum-id: 7dc6c4ee79b8cae8
        recordId:
          type: string
          format: uuid
          description: The record that the operation creates or changes.
        baseVersion:
          type: integer
          minimum: 0
          nullable: true
          description: The version of the affected order that the device held. For
            `resource.update` and `resource.delete`, the version of the resource serves
            too.
        recordedAt:
          type: string
          format: date-time
          description: The device time of the entry.
        payload:
          $ref: '#/components/schemas/EventVoidRequest'
      required:
      - id
      - payload
      - recordId
      - type
    EventVoidRequest:
      type: object
      properties:
        reason:
          type: string
          minLength: 1
          maxLength: 4000
      required:
      - reason
    FollowUp:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
          maxLength: 120
        dueDate:
          type: string
          format: date
      required:
      - dueDate
      - id
      - title
    FollowUpRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 120
        dueDate:
          type: string
          format: date
      required:
      - dueDate
      - title
    Forecast:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/PlanForecast'
      required:
      - results
    GenerationResult:
      type: object
      properties:
        createdCount:
          type: integer
      required:
      - createdCount
    Health:
      type: object
      properties:
        database:
          enum:
          - ok
          - unavailable
          type: string
          x-spec-enum-id: dba573bdaa04317e
        redis:
          enum:
          - ok
          - unavailable
          type: string
          x-spec-enum-id: dba573bdaa04317e
        lastGenerationAt:
          type: string
          format: date-time
          nullable: true
          description: When the hourly generation job last finished.
      required:
      - database
      - lastGenerationAt
      - redis
    HistoryEntry:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          enum:
          - order
          - event
          - change
          type: string
          x-spec-enum-id: fa7bc779b53779ec
        at:
          type: string
          format: date-time
        order:
          allOf:
          - $ref: '#/components/schemas/WorkOrder'
          nullable: true
        event:
          allOf:
          - $ref: '#/components/schemas/Event'
          nullable: true
        change:
          allOf:
          - $ref: '#/components/schemas/ObjectChange'
          nullable: true
        resources:
          type: array
          items:
            $ref: '#/components/schemas/Resource'
        attachmentCount:
          type: integer
      required:
      - at
      - attachmentCount
      - change
      - event
      - id
      - order
      - resources
      - type
    HistoryPage:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/HistoryEntry'
        nextCursor:
          type: string
          nullable: true
          description: Null on the last page.
      required:
      - nextCursor
      - results
    ImportColumn:
      type: object
      properties:
        index:
          type: integer
        letter:
          type: string
        name:
          type: string
          description: The header, or “Column C” if it has none.
        sampleValues:
          type: array
          items:
            type: string
      required:
      - index
      - letter
      - name
      - sampleValues
    ImportDateQuestion:
      type: object
      description: One ambiguous value, and the date that it means under each `dateOrder`.
      properties:
        rowNumber:
          type: integer
        value:
          type: string
        dayFirst:
          type: string
          format: date
        monthFirst:
          type: string
          format: date
      required:
      - dayFirst
      - monthFirst
      - rowNumber
      - value
    ImportField:
      type: object
      properties:
        key:
          type: string
          description: The field's key in a mapping.
        title:
          type: string
        hint:
          type: string
        isRequired:
          type: boolean
          description: Whether a new record needs a value.
      required:
      - hint
      - isRequired
      - key
      - title
    ImportFileRequest:
      type: object
      properties:
        kind:
          enum:
          - objects
          - plans
          type: string
          x-spec-enum-id: 3319638bd9da89ff
        file:
          type: string
          format: binary
          description: CSV or XLSX, up to 20 MB.
      required:
      - file
      - kind
    ImportOptionsRequest:
      type: object
      properties:
        sheet:
          type: string
          nullable: true
          minLength: 1
          description: A sheet's name. Defaults to the suggested sheet.
        mapping:
          type: object
          additionalProperties:
            type: integer
            minimum: 0
            nullable: true
          nullable: true
          description: A column index for each field key to import. Defaults to the
            suggestion.
        skipInvalidRows:
          type: boolean
          default: false
        defaultType:
          enum:
          - site
          - building
          - plant
          - assembly
          - machine
          - tool
          - measuring_instrument
          - other
          type: string
          x-spec-enum-id: dac7b404e65c21d7
          default: other
          description: 'Objects: the type of a new object whose row has none.'
        blankParentRepeats:
          type: boolean
          default: false
          description: 'Objects: a row without a parent takes that of the row above.'
        createMissingParents:
          type: boolean
          default: false
          description: 'Objects: create a parent that is neither stored nor in the
            file.'
        parentType:
          enum:
          - site
          - building
          - plant
          - assembly
          - machine
          - tool
          - measuring_instrument
          - other
          type: string
          x-spec-enum-id: dac7b404e65c21d7
          default: site
          description: 'Objects: the type of a created parent.'
        defaultKind:
          enum:
          - inspection
          - maintenance
          type: string
          x-spec-enum-id: df048b31f23e65fd
          default: maintenance
          description: 'Plans: the kind of a new plan whose row has none.'
        dateOrder:
          enum:
          - day_first
          - month_first
          type: string
          x-spec-enum-id: 5924aed76ef7a43b
          description: 'Plans: the answer to `dateQuestion`.'
    ImportPlanEntry:
      type: object
      properties:
        objectCode:
          type: string
        objectName:
          type: string
        title:
          type: string
        kind:
          enum:
          - inspection
          - maintenance
          type: string
          x-spec-enum-id: df048b31f23e65fd
        schedule:
          type: string
        nextDue:
          type: string
          format: date
        outcome:
          enum:
          - new
          - changed
          - unchanged
          type: string
          x-spec-enum-id: e1c67eb11f4d1f3a
      required:
      - kind
      - nextDue
      - objectCode
      - objectName
      - outcome
      - schedule
      - title
    ImportPreview:
      type: object
      description: Exactly one of the two properties is not null.
      properties:
        dateQuestion:
          allOf:
          - $ref: '#/components/schemas/ImportDateQuestion'
          nullable: true
        result:
          allOf:
          - $ref: '#/components/schemas/ImportResult'
          nullable: true
      required:
      - dateQuestion
      - result
    ImportResult:
      type: object
      description: The new, changed, unchanged and invalid counts add up to the sheet's
        `rowCount`.
      properties:
        newCount:
          type: integer
        changedCount:
          type: integer
        unchangedCount:
          type: integer
        invalidCount:
          type: integer
        rowErrors:
          type: array
          items:
            $ref: '#/components/schemas/ImportRowError'
          readOnly: true
          description: The first 1000, in row order.
        rowErrorCount:
          type: integer
          readOnly: true
        generatedCodeCount:
          type: integer
          description: 'Objects: rows with a blank code.'
        missingParentCount:
          type: integer
          description: 'Objects: parents that are neither stored nor in the file.'
        createdParentCount:
          type: integer
          description: 'Objects: not part of `newCount`.'
        tree:
          type: array
          items:
            $ref: '#/components/schemas/ImportTreeEntry'
          description: 'Objects: part of the tree, depth first.'
        dueOrderCount:
          type: integer
          description: 'Plans: the orders that the next `POST /generate` creates from
            them.'
        plans:
          type: array
          items:
            $ref: '#/components/schemas/ImportPlanEntry'
          description: 'Plans: some of them.'
      required:
      - changedCount
      - createdParentCount
      - dueOrderCount
      - generatedCodeCount
      - invalidCount
      - missingParentCount
      - newCount
      - plans
      - rowErrorCount
      - rowErrors
      - tree
      - unchangedCount
    ImportRowError:
      type: object
      properties:
        rowNumber:
          type: integer
          description: As a spreadsheet program shows it.
        columnLetter:
          type: string
          nullable: true
        columnName:
          type: string
          nullable: true
        value:
          type: string
        message:
          type: string
      required:
      - columnLetter
      - columnName
      - message
      - rowNumber
      - value
    ImportSheet:
      type: object
      properties:
        name:
          type: string
        rowCount:
          type: integer
        columns:
          type: array
          items:
            $ref: '#/components/schemas/ImportColumn'
        suggestedMapping:
          type: object
          additionalProperties:
            type: integer
      required:
      - columns
      - name
      - rowCount
      - suggestedMapping
    ImportTreeEntry:
      type: object
      properties:
        depth:
          type: integer
          description: 0 for a root.
        code:
          type: string
        name:
          type: string
        type:
          enum:
          - site
          - building
          - plant
          - assembly
          - machine
          - tool
          - measuring_instrument
          - other
          type: string
          x-spec-enum-id: dac7b404e65c21d7
        outcome:
          enum:
          - new
          - changed
          - unchanged
          type: string
          x-spec-enum-id: e1c67eb11f4d1f3a
        childCount:
          type: integer
          description: Its children in this import, including those that are not listed.
      required:
      - childCount
      - code
      - depth
      - name
      - outcome
      - type
    ImportUpload:
      type: object
      properties:
        kind:
          enum:
          - objects
          - plans
          type: string
          x-spec-enum-id: 3319638bd9da89ff
        id:
          type: string
          format: uuid
        targetFields:
          type: array
          items:
            $ref: '#/components/schemas/ImportField'
        sheets:
          type: array
          items:
            $ref: '#/components/schemas/ImportSheet'
          description: A CSV file has one.
        suggestedSheet:
          type: string
      required:
      - id
      - kind
      - sheets
      - suggestedSheet
      - targetFields
    InvitationRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        displayName:
          type: string
          maxLength: 120
        role:
          enum:
          - admin
          - planner
          - technician
          type: string
          x-spec-enum-id: 437a463f341fdaa0
      required:
      - email
      - role
    LabelsRequest:
      type: object
      properties:
        objectIds:
          type: array
          items:
            type: string
            format: uuid
          description: One label is printed for each item, in this order.
          maxItems: 500
        sheet:
          enum:
          - a4
          - letter
          type: string
          x-spec-enum-id: 3694708757bfeb18
          default: a4
          description: '`a4` is Avery L7160: 21 labels of 63.5 × 38.1 mm. `letter`
            is Avery 5163: 10 labels of 101.6 × 50.8 mm.'
      required:
      - objectIds
    MaintenanceObject:
      type: object
      properties:
        id:
          type: string
          format: uuid
        version:
          type: integer
          readOnly: true
        orgId:
          type: string
          format: uuid
          readOnly: true
        parentId:
          type: string
          format: uuid
          nullable: true
        code:
          type: string
          maxLength: 20
        name:
          type: string
          maxLength: 120
        type:
          enum:
          - site
          - building
          - plant
          - assembly
          - machine
          - tool
          - measuring_instrument
          - other
          type: string
          x-spec-enum-id: dac7b404e65c21d7
        status:
          enum:
          - active
          - out_of_service
          - retired
          type: string
          x-spec-enum-id: 8000d51e36c28214
        manufacturer:
          type: string
          maxLength: 120
        serialNo:
          type: string
          maxLength: 120
        notes:
          type: string
          maxLength: 4000
        navX:
          type: number
          format: double
          nullable: true
        navY:
          type: number
          format: double
          nullable: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        updatedAt:
          type: string
          format: date-time
          readOnly: true
        lastEventAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        calibrationResult:
          enum:
          - not_required
          - never
          - passed
          - failed
          type: string
          x-spec-enum-id: 9976b5b313bc90fe
          readOnly: true
        calibratedUntil:
          type: string
          format: date
          readOnly: true
          nullable: true
      required:
      - calibratedUntil
      - calibrationResult
      - code
      - createdAt
      - id
      - lastEventAt
      - manufacturer
      - name
      - navX
      - navY
      - notes
      - orgId
      - parentId
      - serialNo
      - status
      - type
      - updatedAt
      - version
    MaintenanceObjectRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        parentId:
          type: string
          format: uuid
          nullable: true
        code:
          type: string
          minLength: 1
          maxLength: 20
        name:
          type: string
          minLength: 1
          maxLength: 120
        type:
          enum:
          - site
          - building
          - plant
          - assembly
          - machine
          - tool
          - measuring_instrument
          - other
          type: string
          x-spec-enum-id: dac7b404e65c21d7
        status:
          enum:
          - active
          - out_of_service
          - retired
          type: string
          x-spec-enum-id: 8000d51e36c28214
        manufacturer:
          type: string
          maxLength: 120
        serialNo:
          type: string
          maxLength: 120
        notes:
          type: string
          maxLength: 4000
        navX:
          type: number
          format: double
          nullable: true
        navY:
          type: number
          format: double
          nullable: true
      required:
      - code
      - name
      - type
    MaintenancePlan:
      type: object
      properties:
        id:
          type: string
          format: uuid
        version:
          type: integer
          readOnly: true
        objectId:
          type: string
          format: uuid
        title:
          type: string
          maxLength: 120
        kind:
          enum:
          - inspection
          - maintenance
          type: string
          x-spec-enum-id: df048b31f23e65fd
        intervalValue:
          type: integer
          maximum: 999
          minimum: 1
        intervalUnit:
          enum:
          - day
          - week
          - month
          - year
          type: string
          x-spec-enum-id: cf8e742c49e533bc
        scheduleBasis:
          enum:
          - due_date
          - completion_date
          type: string
          x-spec-enum-id: b6447fc1694011d4
        startDate:
          type: string
          format: date
        leadDays:
          type: integer
          maximum: 90
          minimum: 0
        nextDue:
          type: string
          format: date
          readOnly: true
        lastGenerated:
          type: string
          format: date
          readOnly: true
          nullable: true
        steps:
          type: array
          items:
            $ref: '#/components/schemas/PlanStep'
        defaultAssigneeId:
          type: string
          format: uuid
          nullable: true
        output:
          enum:
          - none
          - print
          - email
          - both
          type: string
          x-spec-enum-id: 923bc9d63df15528
        recipientGroupId:
          type: string
          format: uuid
          nullable: true
        printerId:
          type: string
          format: uuid
          nullable: true
        active:
          type: boolean
        isCalibration:
          type: boolean
          default: false
        certificateDate:
          type: string
          format: date
          nullable: true
      required:
      - active
      - certificateDate
      - defaultAssigneeId
      - id
      - intervalUnit
      - intervalValue
      - isCalibration
      - kind
      - lastGenerated
      - leadDays
      - nextDue
      - objectId
      - output
      - printerId
      - recipientGroupId
      - scheduleBasis
      - startDate
      - steps
      - title
      - version
    MaintenancePlanRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        objectId:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 120
        kind:
          enum:
          - inspection
          - maintenance
          type: string
          x-spec-enum-id: df048b31f23e65fd
        intervalValue:
          type: integer
          maximum: 999
          minimum: 1
        intervalUnit:
          enum:
          - day
          - week
          - month
          - year
          type: string
          x-spec-enum-id: cf8e742c49e533bc
        scheduleBasis:
          enum:
          - due_date
          - completion_date
          type: string
          x-spec-enum-id: b6447fc1694011d4
        startDate:
          type: string
          format: date
        leadDays:
          type: integer
          maximum: 90
          minimum: 0
        steps:
          type: array
          items:
            $ref: '#/components/schemas/PlanStepRequest'
        defaultAssigneeId:
          type: string
          format: uuid
          nullable: true
        output:
          enum:
          - none
          - print
          - email
          - both
          type: string
          x-spec-enum-id: 923bc9d63df15528
        recipientGroupId:
          type: string
          format: uuid
          nullable: true
        printerId:
          type: string
          format: uuid
          nullable: true
        active:
          type: boolean
        isCalibration:
          type: boolean
          default: false
        certificateDate:
          type: string
          format: date
          nullable: true
      required:
      - intervalUnit
      - intervalValue
      - kind
      - objectId
      - startDate
      - title
    MeasurementReading:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: The id of the resource.
        parentType:
          enum:
          - event
          - work_order
          type: string
          x-spec-enum-id: d03fa265d993a069
        parentId:
          type: string
          format: uuid
        recordedAt:
          type: string
          format: date-time
        measuredValue:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,6})?$
        lowerLimit:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,6})?$
          nullable: true
        upperLimit:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,6})?$
          nullable: true
        outOfLimit:
          type: boolean
      required:
      - id
      - lowerLimit
      - measuredValue
      - outOfLimit
      - parentId
      - parentType
      - recordedAt
      - upperLimit
    MeasurementSeries:
      type: object
      properties:
        measurementName:
          type: string
        unit:
          type: string
        readings:
          type: array
          items:
            $ref: '#/components/schemas/MeasurementReading'
          description: The latest 2000 readings, oldest first.
      required:
      - measurementName
      - readings
      - unit
    MeasurementSeriesList:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/MeasurementSeries'
      required:
      - results
    MenuEntry:
      type: object
      properties:
        id:
          type: string
          maxLength: 40
        hidden:
          type: boolean
          default: false
      required:
      - hidden
      - id
    MenuEntryRequest:
      type: object
      properties:
        id:
          type: string
          minLength: 1
          maxLength: 40
        hidden:
          type: boolean
          default: false
      required:
      - id
    ObjectChange:
      type: object
      properties:
        id:
          type: string
          format: uuid
        version:
          type: integer
          readOnly: true
        objectId:
          type: string
          format: uuid
        kind:
          enum:
          - move
          - status
          - plan_schedule
          type: string
          x-spec-enum-id: 546b3be987eeada0
        planTitle:
          type: string
          maxLength: 120
        oldValue:
          type: string
        newValue:
          type: string
        changedBy:
          type: string
          format: uuid
          nullable: true
        changedAt:
          type: string
          format: date-time
      required:
      - changedAt
      - changedBy
      - id
      - kind
      - newValue
      - objectId
      - oldValue
      - planTitle
      - version
    OperationRequest:
      oneOf:
      - $ref: '#/components/schemas/OrderStartOperationRequest'
      - $ref: '#/components/schemas/OrderStepOperationRequest'
      - $ref: '#/components/schemas/OrderCodesOperationRequest'
      - $ref: '#/components/schemas/OrderCompleteOperationRequest'
      - $ref: '#/components/schemas/OrderCancelOperationRequest'
      - $ref: '#/components/schemas/EventCreateOperationRequest'
      - $ref: '#/components/schemas/EventVoidOperationRequest'
      - $ref: '#/components/schemas/ResourceCreateOperationRequest'
      - $ref: '#/components/schemas/ResourceUpdateOperationRequest'
      - $ref: '#/components/schemas/ResourceDeleteOperationRequest'
      discriminator:
        propertyName: type
        mapping:
          order.start: '#/components/schemas/OrderStartOperationRequest'
          order.step: '#/components/schemas/OrderStepOperationRequest'
          order.codes: '#/components/schemas/OrderCodesOperationRequest'
          order.complete: '#/components/schemas/OrderCompleteOperationRequest'
          order.cancel: '#/components/schemas/OrderCancelOperationRequest'
          event.create: '#/components/schemas/EventCreateOperationRequest'
          event.void: '#/components/schemas/EventVoidOperationRequest'
          resource.create: '#/components/schemas/ResourceCreateOperationRequest'
          resource.update: '#/components/schemas/ResourceUpdateOperationRequest'
          resource.delete: '#/components/schemas/ResourceDeleteOperationRequest'
    OperationResult:
      type: object
      properties:
        id:
          type: string
          format: uuid
        status:
          enum:
          - applied
          - rejected
          - failed
          type: string
          x-spec-enum-id: beceff159bcdff62
        conflict:
          type: boolean
        error:
          allOf:
          - $ref: '#/components/schemas/Error'
          nullable: true
      required:
      - conflict
      - error
      - id
      - status
    OrderBulkUpdateRequest:
      type: object
      description: Changes the fields that are present on all the orders, or on none
        if one is refused.
      properties:
        orderIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 500
        assigneeId:
          type: string
          format: uuid
          nullable: true
        dueDate:
          type: string
          format: date
      required:
      - orderIds
    OrderCancelOperationRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          enum:
          - order.cancel
          type: string
          x-spec-enum-id: 3b70982f6ab881e0
        recordId:
          type: string
          format: uuid
          description: The record that the operation creates or changes.
        baseVersion:
          type: integer
          minimum: 0
          nullable: true
          description: The version of the affected order that the device held. For
            `resource.update` and `resource.delete`, the version of the resource serves
            too.
        recordedAt:
          type: string
          format: date-time
          description: The device time of the entry.
        payload:
          $ref: '#/components/schemas/CancellationRequest'
      required:
      - id
      - payload
      - recordId
      - type
    OrderCodesOperationRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          enum:
          - order.codes
          type: string
          x-spec-enum-id: e9243ce10daf17c1
        recordId:
          type: string
          format: uuid
          description: The record that the operation creates or changes.
        baseVersion:
          type: integer
          minimum: 0
          nullable: true
          description: The version of the affected order that the device held. For
            `resource.update` and `resource.delete`, the version of the resource serves
            too.
        recordedAt:
          type: string
          format: date-time
          description: The device time of the entry.
        payload:
          $ref: '#/components/schemas/OrderCodesRequest'
      required:
      - id
      - payload
      - recordId
      - type
    OrderCodesRequest:
      type: object
      description: Changes the codes that are present.
      properties:
        causeCodeId:
          type: string
          format: uuid
          nullable: true
        faultCodeId:
          type: string
          format: uuid
          nullable: true
        feedbackCodeId:
          type: string
          format: uuid
          nullable: true
    OrderCompleteOperationRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          enum:
          - order.complete
          type: string
          x-spec-enum-id: 3b691465989879ed
        recordId:
          type: string
          format: uuid
          description: The record that the operation creates or changes.
        baseVersion:
          type: integer
          minimum: 0
          nullable: true
          description: The version of the affected order that the device held. For
            `resource.update` and `resource.delete`, the version of the resource serves
            too.
        recordedAt:
          type: string
          format: date-time
          description: The device time of the entry.
        payload:
          $ref: '#/components/schemas/OrderCodesRequest'
      required:
      - id
      - payload
      - recordId
      - type
    OrderStartOperationRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          enum:
          - order.start
          type: string
          x-spec-enum-id: 55ec1e800b97850c
        recordId:
          type: string
          format: uuid
          description: The record that the operation creates or changes.
        baseVersion:
          type: integer
          minimum: 0
          nullable: true
          description: The version of the affected order that the device held. For
            `resource.update` and `resource.delete`, the version of the resource serves
            too.
        recordedAt:
          type: string
          format: date-time
          description: The device time of the entry.
      required:
      - id
      - recordId
      - type
    OrderStepOperationRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          enum:
          - order.step
          type: string
          x-spec-enum-id: e5271981b406ca4a
        recordId:
          type: string
          format: uuid
          description: The record that the operation creates or changes.
        baseVersion:
          type: integer
          minimum: 0
          nullable: true
          description: The version of the affected order that the device held. For
            `resource.update` and `resource.delete`, the version of the resource serves
            too.
        recordedAt:
          type: string
          format: date-time
          description: The device time of the entry.
        payload:
          $ref: '#/components/schemas/StepChangeRequest'
      required:
      - id
      - payload
      - recordId
      - type
    Organisation:
      type: object
      properties:
        id:
          type: string
          format: uuid
        version:
          type: integer
          readOnly: true
        name:
          type: string
          maxLength: 120
        timeZone:
          type: string
          maxLength: 64
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - createdAt
      - id
      - name
      - timeZone
      - version
    OrganisationRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 120
        timeZone:
          type: string
          minLength: 1
          maxLength: 64
      required:
      - name
      - timeZone
    PaginatedAttachmentList:
      type: object
      required:
      - count
      - results
      properties:
        count:
          type: integer
          example: 123
        next:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?offset=400&limit=100
        previous:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?offset=200&limit=100
        results:
          type: array
          items:
            $ref: '#/components/schemas/Attachment'
    PaginatedCodeList:
      type: object
      required:
      - count
      - results
      properties:
        count:
          type: integer
          example: 123
        next:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?offset=400&limit=100
        previous:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?offset=200&limit=100
        results:
          type: array
          items:
            $ref: '#/components/schemas/Code'
    PaginatedEventList:
      type: object
      required:
      - count
      - results
      properties:
        count:
          type: integer
          example: 123
        next:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?offset=400&limit=100
        previous:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?offset=200&limit=100
        results:
          type: array
          items:
            $ref: '#/components/schemas/Event'
    PaginatedMaintenanceObjectList:
      type: object
      required:
      - count
      - results
      properties:
        count:
          type: integer
          example: 123
        next:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?offset=400&limit=100
        previous:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?offset=200&limit=100
        results:
          type: array
          items:
            $ref: '#/components/schemas/MaintenanceObject'
    PaginatedMaintenancePlanList:
      type: object
      required:
      - count
      - results
      properties:
        count:
          type: integer
          example: 123
        next:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?offset=400&limit=100
        previous:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?offset=200&limit=100
        results:
          type: array
          items:
            $ref: '#/components/schemas/MaintenancePlan'
    PaginatedPrinterPresetList:
      type: object
      required:
      - count
      - results
      properties:
        count:
          type: integer
          example: 123
        next:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?offset=400&limit=100
        previous:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?offset=200&limit=100
        results:
          type: array
          items:
            $ref: '#/components/schemas/PrinterPreset'
    PaginatedRecipientGroupList:
      type: object
      required:
      - count
      - results
      properties:
        count:
          type: integer
          example: 123
        next:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?offset=400&limit=100
        previous:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?offset=200&limit=100
        results:
          type: array
          items:
            $ref: '#/components/schemas/RecipientGroup'
    PaginatedReportTemplateList:
      type: object
      required:
      - count
      - results
      properties:
        count:
          type: integer
          example: 123
        next:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?offset=400&limit=100
        previous:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?offset=200&limit=100
        results:
          type: array
          items:
            $ref: '#/components/schemas/ReportTemplate'
    PaginatedResourceList:
      type: object
      required:
      - count
      - results
      properties:
        count:
          type: integer
          example: 123
        next:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?offset=400&limit=100
        previous:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?offset=200&limit=100
        results:
          type: array
          items:
            $ref: '#/components/schemas/Resource'
    PaginatedSavedSelectionList:
      type: object
      required:
      - count
      - results
      properties:
        count:
          type: integer
          example: 123
        next:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?offset=400&limit=100
        previous:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?offset=200&limit=100
        results:
          type: array
          items:
            $ref: '#/components/schemas/SavedSelection'
    PaginatedUserList:
      type: object
      required:
      - count
      - results
      properties:
        count:
          type: integer
          example: 123
        next:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?offset=400&limit=100
        previous:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?offset=200&limit=100
        results:
          type: array
          items:
            $ref: '#/components/schemas/User'
    PaginatedWorkOrderList:
      type: object
      required:
      - count
      - results
      properties:
        count:
          type: integer
          example: 123
        next:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?offset=400&limit=100
        previous:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?offset=200&limit=100
        results:
          type: array
          items:
            $ref: '#/components/schemas/WorkOrder'
    PasswordChangeRequest:
      type: object
      properties:
        currentPassword:
          type: string
          minLength: 1
          maxLength: 256
        newPassword:
          type: string
          minLength: 1
          maxLength: 256
      required:
      - currentPassword
      - newPassword
    PasswordResetRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    PatchedCodeRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        list:
          enum:
          - cause
          - fault
          - feedback
          type: string
          x-spec-enum-id: 3c287993ebeeff17
        code:
          type: string
          minLength: 1
          maxLength: 20
        text:
          type: string
          minLength: 1
          maxLength: 120
        active:
          type: boolean
    PatchedMaintenanceObjectRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        parentId:
          type: string
          format: uuid
          nullable: true
        code:
          type: string
          minLength: 1
          maxLength: 20
        name:
          type: string
          minLength: 1
          maxLength: 120
        type:
          enum:
          - site
          - building
          - plant
          - assembly
          - machine
          - tool
          - measuring_instrument
          - other
          type: string
          x-spec-enum-id: dac7b404e65c21d7
        status:
          enum:
          - active
          - out_of_service
          - retired
          type: string
          x-spec-enum-id: 8000d51e36c28214
        manufacturer:
          type: string
          maxLength: 120
        serialNo:
          type: string
          maxLength: 120
        notes:
          type: string
          maxLength: 4000
        navX:
          type: number
          format: double
          nullable: true
        navY:
          type: number
          format: double
          nullable: true
    PatchedMaintenancePlanRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        objectId:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 120
        kind:
          enum:
          - inspection
          - maintenance
          type: string
          x-spec-enum-id: df048b31f23e65fd
        intervalValue:
          type: integer
          maximum: 999
          minimum: 1
        intervalUnit:
          enum:
          - day
          - week
          - month
          - year
          type: string
          x-spec-enum-id: cf8e742c49e533bc
        scheduleBasis:
          enum:
          - due_date
          - completion_date
          type: string
          x-spec-enum-id: b6447fc1694011d4
        startDate:
          type: string
          format: date
        leadDays:
          type: integer
          maximum: 90
          minimum: 0
        steps:
          type: array
          items:
            $ref: '#/components/schemas/PlanStepRequest'
        defaultAssigneeId:
          type: string
          format: uuid
          nullable: true
        output:
          enum:
          - none
          - print
          - email
          - both
          type: string
          x-spec-enum-id: 923bc9d63df15528
        recipientGroupId:
          type: string
          format: uuid
          nullable: true
        printerId:
          type: string
          format: uuid
          nullable: true
        active:
          type: boolean
        isCalibration:
          type: boolean
          default: false
        certificateDate:
          type: string
          format: date
          nullable: true
    PatchedOrganisationRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 120
        timeZone:
          type: string
          minLength: 1
          maxLength: 64
    PatchedPrinterPresetRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 120
        description:
          type: string
          maxLength: 4000
    PatchedProfileRequest:
      type: object
      properties:
        displayName:
          type: string
          minLength: 1
          maxLength: 120
        menuConfig:
          type: array
          items:
            $ref: '#/components/schemas/MenuEntryRequest'
          description: At most 50 entries. An empty list restores the defaults.
    PatchedRecipientGroupRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 120
        emails:
          type: array
          items:
            type: string
            minLength: 1
            format: email
            maxLength: 254
          maxItems: 50
          minItems: 1
    PatchedReportTemplateRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 120
        source:
          enum:
          - objects
          - orders
          - events
          - resources
          type: string
          x-spec-enum-id: 7e204df31ae89a31
        columns:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 64
          description: Column keys in display order. `groupBy` shows only those with
            an `aggregate`.
          maxItems: 100
        filter:
          type: object
          additionalProperties:
            oneOf:
            - type: boolean
            - type: string
            - type: array
              items:
                type: string
          description: Values by filter key.
        groupBy:
          type: string
          nullable: true
          minLength: 1
          description: One of the source's `groupings`.
          maxLength: 64
        sort:
          allOf:
          - $ref: '#/components/schemas/ReportSortRequest'
          nullable: true
        dateRange:
          allOf:
          - $ref: '#/components/schemas/ReportDateRangeRequest'
          nullable: true
        chart:
          enum:
          - none
          - bar
          - line
          type: string
          x-spec-enum-id: 261c769c2d01a74e
          description: Drawn only with `groupBy`.
        chartColumn:
          type: string
          nullable: true
          minLength: 1
          description: One of `columns` that has an `aggregate`. Null charts the record
            count.
          maxLength: 64
    PatchedResourceRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        parentType:
          enum:
          - event
          - work_order
          type: string
          x-spec-enum-id: d03fa265d993a069
        parentId:
          type: string
          format: uuid
        kind:
          enum:
          - time
          - part
          - measurement
          - tool
          type: string
          x-spec-enum-id: 40e11d02632043a2
        personId:
          type: string
          format: uuid
          nullable: true
        minutes:
          type: integer
          maximum: 1440
          minimum: 1
          nullable: true
        partName:
          type: string
          maxLength: 120
        partNo:
          type: string
          maxLength: 120
        quantity:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,6})?$
          nullable: true
        unit:
          type: string
          maxLength: 20
        measurementName:
          type: string
          maxLength: 500
        measuredValue:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,6})?$
          nullable: true
        lowerLimit:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,6})?$
          nullable: true
        upperLimit:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,6})?$
          nullable: true
        stepId:
          type: string
          format: uuid
          nullable: true
          description: A measurement step of the order. It supplies an omitted name,
            unit or limit.
        toolObjectId:
          type: string
          format: uuid
          nullable: true
        recordedAt:
          type: string
          format: date-time
    PatchedSavedSelectionRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 120
        filter:
          $ref: '#/components/schemas/SelectionFilterRequest'
        sort:
          enum:
          - name
          - -name
          - code
          - -code
          - type
          - -type
          - nextDue
          - -nextDue
          - lastEvent
          - -lastEvent
          type: string
          x-spec-enum-id: 0a1394b952d851a2
    PatchedUserRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
          minLength: 1
          maxLength: 120
        role:
          enum:
          - admin
          - planner
          - technician
          type: string
          x-spec-enum-id: 437a463f341fdaa0
    PatchedWorkOrderRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        objectId:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 120
        description:
          type: string
          maxLength: 4000
        kind:
          enum:
          - inspection
          - maintenance
          type: string
          x-spec-enum-id: df048b31f23e65fd
        dueDate:
          type: string
          format: date
        assigneeId:
          type: string
          format: uuid
          nullable: true
        steps:
          type: array
          items:
            $ref: '#/components/schemas/PlanStepRequest'
          writeOnly: true
          description: The checklist of a new order. It cannot be changed later.
        causeCodeId:
          type: string
          format: uuid
          nullable: true
        faultCodeId:
          type: string
          format: uuid
          nullable: true
        feedbackCodeId:
          type: string
          format: uuid
          nullable: true
    PlanForecast:
      type: object
      properties:
        dueDates:
          type: array
          items:
            type: string
            format: date
        planId:
          type: string
          format: uuid
      required:
      - dueDates
      - planId
    PlanPreviewRequest:
      type: object
      description: A schedule as typed in the editor. `planId` names the plan being
        edited, if any.
      properties:
        planId:
          type: string
          format: uuid
        intervalValue:
          type: integer
          maximum: 999
          minimum: 1
        intervalUnit:
          enum:
          - day
          - week
          - month
          - year
          type: string
          x-spec-enum-id: cf8e742c49e533bc
        scheduleBasis:
          enum:
          - due_date
          - completion_date
          type: string
          x-spec-enum-id: b6447fc1694011d4
        startDate:
          type: string
          format: date
      required:
      - intervalUnit
      - intervalValue
      - startDate
    PlanStep:
      type: object
      properties:
        id:
          type: string
          format: uuid
        text:
          type: string
          maxLength: 500
        measurement:
          allOf:
          - $ref: '#/components/schemas/StepMeasurement'
          nullable: true
      required:
      - id
      - measurement
      - text
    PlanStepRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        text:
          type: string
          minLength: 1
          maxLength: 500
        measurement:
          allOf:
          - $ref: '#/components/schemas/StepMeasurementRequest'
          nullable: true
      required:
      - text
    PreviousReading:
      type: object
      properties:
        value:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,6})?$
        recordedAt:
          type: string
          format: date-time
      required:
      - recordedAt
      - value
    PreviousReadingRequest:
      type: object
      properties:
        value:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,6})?$
        recordedAt:
          type: string
          format: date-time
      required:
      - recordedAt
      - value
    PrintJobRequest:
      type: object
      properties:
        orderIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 100
      required:
      - orderIds
    PrinterPreset:
      type: object
      properties:
        id:
          type: string
          format: uuid
        version:
          type: integer
          readOnly: true
        orgId:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          maxLength: 120
        description:
          type: string
          maxLength: 4000
      required:
      - description
      - id
      - name
      - orgId
      - version
    PrinterPresetRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 120
        description:
          type: string
          maxLength: 4000
      required:
      - name
    PushRequest:
      type: object
      properties:
        operations:
          type: array
          items:
            $ref: '#/components/schemas/OperationRequest'
          maxItems: 500
      required:
      - operations
    PushResult:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/OperationResult'
      required:
      - results
    RecipientGroup:
      type: object
      properties:
        id:
          type: string
          format: uuid
        version:
          type: integer
          readOnly: true
        orgId:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          maxLength: 120
        emails:
          type: array
          items:
            type: string
            format: email
            maxLength: 254
          maxItems: 50
          minItems: 1
      required:
      - emails
      - id
      - name
      - orgId
      - version
    RecipientGroupRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 120
        emails:
          type: array
          items:
            type: string
            minLength: 1
            format: email
            maxLength: 254
          maxItems: 50
          minItems: 1
      required:
      - emails
      - name
    RefreshRequest:
      type: object
      properties:
        refresh:
          type: string
          minLength: 1
      required:
      - refresh
    ReportAggregate:
      type: object
      properties:
        label:
          type: string
        type:
          enum:
          - text
          - choice
          - boolean
          - order_number
          - integer
          - decimal
          - percent
          - minutes
          - date
          - datetime
          - month
          type: string
          x-spec-enum-id: 0a9ff83ee5f5b553
      required:
      - label
      - type
    ReportCatalogue:
      type: object
      properties:
        sources:
          type: array
          items:
            $ref: '#/components/schemas/ReportSource'
        relativeRanges:
          type: array
          items:
            $ref: '#/components/schemas/ReportRelativeRange'
        starters:
          type: array
          items:
            $ref: '#/components/schemas/ReportStarter'
        limits:
          $ref: '#/components/schemas/ReportLimits'
      required:
      - limits
      - relativeRanges
      - sources
      - starters
    ReportChart:
      type: object
      description: Independent of `sort`, `limit` and `offset`.
      properties:
        title:
          type: string
        totalLabel:
          type: string
        isTimeSeries:
          type: boolean
        points:
          type: array
          items:
            $ref: '#/components/schemas/ReportChartPoint'
          description: Every period in date order, or the largest categories.
        omittedCount:
          type: integer
          description: The number of categories without a point.
        ticks:
          type: array
          items:
            $ref: '#/components/schemas/ReportChartTick'
          description: The value axis, from 0 to its end.
      required:
      - isTimeSeries
      - omittedCount
      - points
      - ticks
      - title
      - totalLabel
    ReportChartPoint:
      type: object
      properties:
        label:
          type: string
          description: Such as "Jan 2027" or "CMP-01 · Compressor".
        shortLabel:
          type: string
          description: Such as "Jan" or "CMP-01".
        value:
          type: number
          format: double
          nullable: true
          description: Null for an average of no records.
        valueLabel:
          type: string
      required:
      - label
      - shortLabel
      - value
      - valueLabel
    ReportChartTick:
      type: object
      properties:
        value:
          type: number
          format: double
        label:
          type: string
      required:
      - label
      - value
    ReportChoice:
      type: object
      properties:
        value:
          type: string
        label:
          type: string
      required:
      - label
      - value
    ReportColumn:
      type: object
      properties:
        key:
          type: string
        label:
          type: string
        type:
          enum:
          - text
          - choice
          - boolean
          - order_number
          - integer
          - decimal
          - percent
          - minutes
          - date
          - datetime
          - month
          type: string
          x-spec-enum-id: 0a9ff83ee5f5b553
          description: '`decimal` travels as a string, `percent` as a number from
            0 to 1, `month` as the date of its first day, and `choice` as a `value`
            of the column''s `choices`. Any value can be null.'
        choices:
          type: array
          items:
            $ref: '#/components/schemas/ReportChoice'
        isSortable:
          type: boolean
        aggregate:
          allOf:
          - $ref: '#/components/schemas/ReportAggregate'
          nullable: true
          description: What the column becomes in `totals` and in a grouped report.
      required:
      - aggregate
      - choices
      - isSortable
      - key
      - label
      - type
    ReportDateRange:
      type: object
      description: Either `relative`, or inclusive local dates of which one or both
        may be null.
      properties:
        field:
          type: string
          nullable: true
          description: One of the source's `dateFields`, by default the first. Periods
            are grouped by it too.
          maxLength: 64
        relative:
          enum:
          - last_7_days
          - last_30_days
          - last_90_days
          - last_6_months
          - last_12_months
          - this_week
          - last_week
          - this_month
          - last_month
          - this_year
          - last_year
          - next_7_days
          - next_30_days
          - null
          type: string
          x-spec-enum-id: 179cc949a705f4b8
          nullable: true
        startDate:
          type: string
          format: date
          nullable: true
        endDate:
          type: string
          format: date
          nullable: true
      required:
      - endDate
      - field
      - relative
      - startDate
    ReportDateRangeRequest:
      type: object
      description: Either `relative`, or inclusive local dates of which one or both
        may be null.
      properties:
        field:
          type: string
          nullable: true
          minLength: 1
          description: One of the source's `dateFields`, by default the first. Periods
            are grouped by it too.
          maxLength: 64
        relative:
          enum:
          - last_7_days
          - last_30_days
          - last_90_days
          - last_6_months
          - last_12_months
          - this_week
          - last_week
          - this_month
          - last_month
          - this_year
          - last_year
          - next_7_days
          - next_30_days
          - null
          type: string
          x-spec-enum-id: 179cc949a705f4b8
          nullable: true
        startDate:
          type: string
          format: date
          nullable: true
        endDate:
          type: string
          format: date
          nullable: true
    ReportDefinition:
      type: object
      properties:
        source:
          enum:
          - objects
          - orders
          - events
          - resources
          type: string
          x-spec-enum-id: 7e204df31ae89a31
        columns:
          type: array
          items:
            type: string
            maxLength: 64
          description: Column keys in display order. `groupBy` shows only those with
            an `aggregate`.
          maxItems: 100
        filter:
          type: object
          additionalProperties:
            oneOf:
            - type: boolean
            - type: string
            - type: array
              items:
                type: string
          description: Values by filter key.
        groupBy:
          type: string
          nullable: true
          description: One of the source's `groupings`.
          maxLength: 64
        sort:
          allOf:
          - $ref: '#/components/schemas/ReportSort'
          nullable: true
        dateRange:
          allOf:
          - $ref: '#/components/schemas/ReportDateRange'
          nullable: true
        chart:
          enum:
          - none
          - bar
          - line
          type: string
          x-spec-enum-id: 261c769c2d01a74e
          description: Drawn only with `groupBy`.
        chartColumn:
          type: string
          nullable: true
          description: One of `columns` that has an `aggregate`. Null charts the record
            count.
          maxLength: 64
        name:
          type: string
          description: The title and file name. Derived from `source` and `groupBy`
            if blank.
          maxLength: 120
      required:
      - chart
      - chartColumn
      - columns
      - dateRange
      - filter
      - groupBy
      - name
      - sort
      - source
    ReportDefinitionRequest:
      type: object
      properties:
        source:
          enum:
          - objects
          - orders
          - events
          - resources
          type: string
          x-spec-enum-id: 7e204df31ae89a31
        columns:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 64
          description: Column keys in display order. `groupBy` shows only those with
            an `aggregate`.
          maxItems: 100
        filter:
          type: object
          additionalProperties:
            oneOf:
            - type: boolean
            - type: string
            - type: array
              items:
                type: string
          description: Values by filter key.
        groupBy:
          type: string
          nullable: true
          minLength: 1
          description: One of the source's `groupings`.
          maxLength: 64
        sort:
          allOf:
          - $ref: '#/components/schemas/ReportSortRequest'
          nullable: true
        dateRange:
          allOf:
          - $ref: '#/components/schemas/ReportDateRangeRequest'
          nullable: true
        chart:
          enum:
          - none
          - bar
          - line
          type: string
          x-spec-enum-id: 261c769c2d01a74e
          description: Drawn only with `groupBy`.
        chartColumn:
          type: string
          nullable: true
          minLength: 1
          description: One of `columns` that has an `aggregate`. Null charts the record
            count.
          maxLength: 64
        name:
          type: string
          description: The title and file name. Derived from `source` and `groupBy`
            if blank.
          maxLength: 120
      required:
      - columns
      - source
    ReportEntry:
      type: object
      properties:
        key:
          type: string
        label:
          type: string
      required:
      - key
      - label
    ReportFilter:
      type: object
      properties:
        key:
          type: string
        label:
          type: string
        input:
          enum:
          - choices
          - boolean
          - switch
          - text
          - location
          - objects
          - users
          - codes
          type: string
          x-spec-enum-id: a8d8d8598fdc158a
          description: '`choices` takes a list of values from `choices`; `objects`,
            `users` and `codes` a list of ids; `location` one object id, and matches
            its subtree; `text` a string; `boolean` true or false, and matches both
            when absent; `switch` true, and is off when absent.'
        choices:
          type: array
          items:
            $ref: '#/components/schemas/ReportChoice'
        codeList:
          enum:
          - cause
          - fault
          - feedback
          - null
          type: string
          x-spec-enum-id: 3c287993ebeeff17
          nullable: true
      required:
      - choices
      - codeList
      - input
      - key
      - label
    ReportGrouping:
      type: object
      properties:
        key:
          type: string
        label:
          type: string
        isPeriod:
          type: boolean
      required:
      - isPeriod
      - key
      - label
    ReportLimits:
      type: object
      properties:
        xlsxRowCount:
          type: integer
        pdfRowCount:
          type: integer
        pdfColumnCount:
          type: integer
      required:
      - pdfColumnCount
      - pdfRowCount
      - xlsxRowCount
    ReportRelativeRange:
      type: object
      properties:
        value:
          enum:
          - last_7_days
          - last_30_days
          - last_90_days
          - last_6_months
          - last_12_months
          - this_week
          - last_week
          - this_month
          - last_month
          - this_year
          - last_year
          - next_7_days
          - next_30_days
          type: string
          x-spec-enum-id: 179cc949a705f4b8
        label:
          type: string
      required:
      - label
      - value
    ReportResult:
      type: object
      properties:
        title:
          type: string
        dateRangeLabel:
          type: string
        filterLabels:
          type: object
          additionalProperties:
            type: string
          description: 'By filter key, text such as "Status: Done".'
        columns:
          type: array
          items:
            $ref: '#/components/schemas/ReportColumn'
        rows:
          type: array
          items:
            $ref: '#/components/schemas/ReportRow'
          description: Values by column key.
        rowCount:
          type: integer
          description: The number of rows on all pages.
        totals:
          allOf:
          - $ref: '#/components/schemas/ReportRow'
          description: '`count`, the number of records, and the `aggregate` of each
            column that has one, over all pages. The total of quantities in different
            units is null.'
        chart:
          allOf:
          - $ref: '#/components/schemas/ReportChart'
          nullable: true
          description: Null without `groupBy`.
      required:
      - chart
      - columns
      - dateRangeLabel
      - filterLabels
      - rowCount
      - rows
      - title
      - totals
    ReportRow:
      type: object
      additionalProperties:
        oneOf:
        - type: string
          nullable: true
        - type: number
        - type: boolean
    ReportSort:
      type: object
      properties:
        column:
          type: string
          description: A sortable column of the source. With `groupBy`, a column of
            the result.
          maxLength: 64
        direction:
          enum:
          - asc
          - desc
          type: string
          x-spec-enum-id: 3d1f7390c388c856
          default: asc
      required:
      - column
      - direction
    ReportSortRequest:
      type: object
      properties:
        column:
          type: string
          minLength: 1
          description: A sortable column of the source. With `groupBy`, a column of
            the result.
          maxLength: 64
        direction:
          enum:
          - asc
          - desc
          type: string
          x-spec-enum-id: 3d1f7390c388c856
          default: asc
      required:
      - column
    ReportSource:
      type: object
      properties:
        key:
          enum:
          - objects
          - orders
          - events
          - resources
          type: string
          x-spec-enum-id: 7e204df31ae89a31
        label:
          type: string
        columns:
          type: array
          items:
            $ref: '#/components/schemas/ReportColumn'
        defaultColumns:
          type: array
          items:
            type: string
        countColumn:
          allOf:
          - $ref: '#/components/schemas/ReportColumn'
          description: Added to every grouped report.
        filters:
          type: array
          items:
            $ref: '#/components/schemas/ReportFilter'
        groupings:
          type: array
          items:
            $ref: '#/components/schemas/ReportGrouping'
        dateFields:
          type: array
          items:
            $ref: '#/components/schemas/ReportEntry'
          description: The first is the default.
      required:
      - columns
      - countColumn
      - dateFields
      - defaultColumns
      - filters
      - groupings
      - key
      - label
    ReportStarter:
      type: object
      properties:
        key:
          type: string
        description:
          type: string
        definition:
          $ref: '#/components/schemas/ReportDefinition'
      required:
      - definition
      - description
      - key
    ReportTemplate:
      type: object
      properties:
        id:
          type: string
          format: uuid
        version:
          type: integer
          readOnly: true
        orgId:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          maxLength: 120
        source:
          enum:
          - objects
          - orders
          - events
          - resources
          type: string
          x-spec-enum-id: 7e204df31ae89a31
        columns:
          type: array
          items:
            type: string
            maxLength: 64
          description: Column keys in display order. `groupBy` shows only those with
            an `aggregate`.
          maxItems: 100
        filter:
          type: object
          additionalProperties:
            oneOf:
            - type: boolean
            - type: string
            - type: array
              items:
                type: string
          description: Values by filter key.
        groupBy:
          type: string
          nullable: true
          description: One of the source's `groupings`.
          maxLength: 64
        sort:
          allOf:
          - $ref: '#/components/schemas/ReportSort'
          nullable: true
        dateRange:
          allOf:
          - $ref: '#/components/schemas/ReportDateRange'
          nullable: true
        chart:
          enum:
          - none
          - bar
          - line
          type: string
          x-spec-enum-id: 261c769c2d01a74e
          description: Drawn only with `groupBy`.
        chartColumn:
          type: string
          nullable: true
          description: One of `columns` that has an `aggregate`. Null charts the record
            count.
          maxLength: 64
      required:
      - chart
      - chartColumn
      - columns
      - dateRange
      - filter
      - groupBy
      - id
      - name
      - orgId
      - sort
      - source
      - version
    ReportTemplateRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 120
        source:
          enum:
          - objects
          - orders
          - events
          - resources
          type: string
          x-spec-enum-id: 7e204df31ae89a31
        columns:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 64
          description: Column keys in display order. `groupBy` shows only those with
            an `aggregate`.
          maxItems: 100
        filter:
          type: object
          additionalProperties:
            oneOf:
            - type: boolean
            - type: string
            - type: array
              items:
                type: string
          description: Values by filter key.
        groupBy:
          type: string
          nullable: true
          minLength: 1
          description: One of the source's `groupings`.
          maxLength: 64
        sort:
          allOf:
          - $ref: '#/components/schemas/ReportSortRequest'
          nullable: true
        dateRange:
          allOf:
          - $ref: '#/components/schemas/ReportDateRangeRequest'
          nullable: true
        chart:
          enum:
          - none
          - bar
          - line
          type: string
          x-spec-enum-id: 261c769c2d01a74e
          description: Drawn only with `groupBy`.
        chartColumn:
          type: string
          nullable: true
          minLength: 1
          description: One of `columns` that has an `aggregate`. Null charts the record
            count.
          maxLength: 64
      required:
      - columns
      - name
      - source
    Resource:
      type: object
      properties:
        id:
          type: string
          format: uuid
        version:
          type: integer
          readOnly: true
        parentType:
          enum:
          - event
          - work_order
          type: string
          x-spec-enum-id: d03fa265d993a069
        parentId:
          type: string
          format: uuid
        kind:
          enum:
          - time
          - part
          - measurement
          - tool
          type: string
          x-spec-enum-id: 40e11d02632043a2
        personId:
          type: string
          format: uuid
          nullable: true
        minutes:
          type: integer
          maximum: 1440
          minimum: 1
          nullable: true
        partName:
          type: string
          maxLength: 120
        partNo:
          type: string
          maxLength: 120
        quantity:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,6})?$
          nullable: true
        unit:
          type: string
          maxLength: 20
        measurementName:
          type: string
          maxLength: 500
        measuredValue:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,6})?$
          nullable: true
        lowerLimit:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,6})?$
          nullable: true
        upperLimit:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,6})?$
          nullable: true
        outOfLimit:
          type: boolean
          readOnly: true
        stepId:
          type: string
          format: uuid
          nullable: true
          description: A measurement step of the order. It supplies an omitted name,
            unit or limit.
        toolObjectId:
          type: string
          format: uuid
          nullable: true
        toolCalibrationState:
          enum:
          - not_required
          - never
          - valid
          - overdue
          - failed
          type: string
          x-spec-enum-id: 068633a5addefd28
          readOnly: true
        createdBy:
          type: string
          format: uuid
          readOnly: true
        recordedAt:
          type: string
          format: date-time
        receivedAt:
          type: string
          format: date-time
          readOnly: true
        isLateEntry:
          type: boolean
          readOnly: true
      required:
      - createdBy
      - id
      - isLateEntry
      - kind
      - lowerLimit
      - measuredValue
      - measurementName
      - minutes
      - outOfLimit
      - parentId
      - parentType
      - partName
      - partNo
      - personId
      - quantity
      - receivedAt
      - recordedAt
      - stepId
      - toolCalibrationState
      - toolObjectId
      - unit
      - upperLimit
      - version
    ResourceChangeRequest:
      type: object
      description: Changes the fields that are present. The parent and the kind cannot
        change.
      properties:
        parentType:
          enum:
          - event
          - work_order
          type: string
          x-spec-enum-id: d03fa265d993a069
        parentId:
          type: string
          format: uuid
        kind:
          enum:
          - time
          - part
          - measurement
          - tool
          type: string
          x-spec-enum-id: 40e11d02632043a2
        personId:
          type: string
          format: uuid
          nullable: true
        minutes:
          type: integer
          maximum: 1440
          minimum: 1
          nullable: true
        partName:
          type: string
          maxLength: 120
        partNo:
          type: string
          maxLength: 120
        quantity:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,6})?$
          nullable: true
        unit:
          type: string
          maxLength: 20
        measurementName:
          type: string
          maxLength: 500
        measuredValue:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,6})?$
          nullable: true
        lowerLimit:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,6})?$
          nullable: true
        upperLimit:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,6})?$
          nullable: true
        stepId:
          type: string
          format: uuid
          nullable: true
          description: A measurement step of the order. It supplies an omitted name,
            unit or limit.
        toolObjectId:
          type: string
          format: uuid
          nullable: true
        recordedAt:
          type: string
          format: date-time
    ResourceCreateOperationRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          enum:
          - resource.create
          type: string
          x-spec-enum-id: 6ab35376942862a1
        recordId:
          type: string
          format: uuid
          description: The record that the operation creates or changes.
        baseVersion:
          type: integer
          minimum: 0
          nullable: true
          description: The version of the affected order that the device held. For
            `resource.update` and `resource.delete`, the version of the resource serves
            too.
        recordedAt:
          type: string
          format: date-time
          description: The device time of the entry.
        payload:
          $ref: '#/components/schemas/ResourceRequest'
      required:
      - id
      - payload
      - recordId
      - type
    ResourceDeleteOperationRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          enum:
          - resource.delete
          type: string
          x-spec-enum-id: b9ff058cc1c02028
        recordId:
          type: string
          format: uuid
          description: The record that the operation creates or changes.
        baseVersion:
          type: integer
          minimum: 0
          nullable: true
          description: The version of the affected order that the device held. For
            `resource.update` and `resource.delete`, the version of the resource serves
            too.
        recordedAt:
          type: string
          format: date-time
          description: The device time of the entry.
      required:
      - id
      - recordId
      - type
    ResourceRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        parentType:
          enum:
          - event
          - work_order
          type: string
          x-spec-enum-id: d03fa265d993a069
        parentId:
          type: string
          format: uuid
        kind:
          enum:
          - time
          - part
          - measurement
          - tool
          type: string
          x-spec-enum-id: 40e11d02632043a2
        personId:
          type: string
          format: uuid
          nullable: true
        minutes:
          type: integer
          maximum: 1440
          minimum: 1
          nullable: true
        partName:
          type: string
          maxLength: 120
        partNo:
          type: string
          maxLength: 120
        quantity:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,6})?$
          nullable: true
        unit:
          type: string
          maxLength: 20
        measurementName:
          type: string
          maxLength: 500
        measuredValue:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,6})?$
          nullable: true
        lowerLimit:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,6})?$
          nullable: true
        upperLimit:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,6})?$
          nullable: true
        stepId:
          type: string
          format: uuid
          nullable: true
          description: A measurement step of the order. It supplies an omitted name,
            unit or limit.
        toolObjectId:
          type: string
          format: uuid
          nullable: true
        recordedAt:
          type: string
          format: date-time
      required:
      - kind
      - parentId
      - parentType
    ResourceUpdateOperationRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        type:
          enum:
          - resource.update
          type: string
          x-spec-enum-id: dc7fe1cac0b16396
        recordId:
          type: string
          format: uuid
          description: The record that the operation creates or changes.
        baseVersion:
          type: integer
          minimum: 0
          nullable: true
          description: The version of the affected order that the device held. For
            `resource.update` and `resource.delete`, the version of the resource serves
            too.
        recordedAt:
          type: string
          format: date-time
          description: The device time of the entry.
        payload:
          $ref: '#/components/schemas/ResourceChangeRequest'
      required:
      - id
      - payload
      - recordId
      - type
    RetirementRequest:
      type: object
      properties:
        children:
          enum:
          - retire
          - move_up
          - keep
          type: string
          x-spec-enum-id: 59030e3994dedcee
        orders:
          enum:
          - cancel
          - keep
          type: string
          x-spec-enum-id: f7866df8dd2ef53f
      required:
      - children
      - orders
    SavedSelection:
      type: object
      properties:
        id:
          type: string
          format: uuid
        version:
          type: integer
          readOnly: true
        userId:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          maxLength: 120
        filter:
          $ref: '#/components/schemas/SelectionFilter'
        sort:
          enum:
          - name
          - -name
          - code
          - -code
          - type
          - -type
          - nextDue
          - -nextDue
          - lastEvent
          - -lastEvent
          type: string
          x-spec-enum-id: 0a1394b952d851a2
      required:
      - filter
      - id
      - name
      - sort
      - userId
      - version
    SavedSelectionRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 120
        filter:
          $ref: '#/components/schemas/SelectionFilterRequest'
        sort:
          enum:
          - name
          - -name
          - code
          - -code
          - type
          - -type
          - nextDue
          - -nextDue
          - lastEvent
          - -lastEvent
          type: string
          x-spec-enum-id: 0a1394b952d851a2
      required:
      - filter
      - name
    SelectionFilter:
      type: object
      description: An object must match every field. An empty list, empty text or
        null matches all objects.
      properties:
        types:
          type: array
          items:
            enum:
            - site
            - building
            - plant
            - assembly
            - machine
            - tool
            - measuring_instrument
            - other
            type: string
            x-spec-enum-id: dac7b404e65c21d7
        statuses:
          type: array
          items:
            enum:
            - active
            - out_of_service
            - retired
            type: string
            x-spec-enum-id: 8000d51e36c28214
        locationId:
          type: string
          format: uuid
          nullable: true
        dueWindow:
          enum:
          - any
          - overdue
          - 7_days
          - 30_days
          type: string
          x-spec-enum-id: 13f57fff6a5dd4e6
          default: any
        calibrationStates:
          type: array
          items:
            enum:
            - never
            - valid
            - overdue
            - failed
            type: string
            x-spec-enum-id: 9691a6f08cc6dc9e
        text:
          type: string
          default: ''
          maxLength: 120
      required:
      - calibrationStates
      - dueWindow
      - locationId
      - statuses
      - text
      - types
    SelectionFilterRequest:
      type: object
      description: An object must match every field. An empty list, empty text or
        null matches all objects.
      properties:
        types:
          type: array
          items:
            enum:
            - site
            - building
            - plant
            - assembly
            - machine
            - tool
            - measuring_instrument
            - other
            type: string
            x-spec-enum-id: dac7b404e65c21d7
        statuses:
          type: array
          items:
            enum:
            - active
            - out_of_service
            - retired
            type: string
            x-spec-enum-id: 8000d51e36c28214
        locationId:
          type: string
          format: uuid
          nullable: true
        dueWindow:
          enum:
          - any
          - overdue
          - 7_days
          - 30_days
          type: string
          x-spec-enum-id: 13f57fff6a5dd4e6
          default: any
        calibrationStates:
          type: array
          items:
            enum:
            - never
            - valid
            - overdue
            - failed
            type: string
            x-spec-enum-id: 9691a6f08cc6dc9e
        text:
          type: string
          default: ''
          maxLength: 120
    SendOrderRequest:
      type: object
      properties:
        recipientGroupId:
          type: string
          format: uuid
          nullable: true
          description: Replaces the order's group. Required if the order has none.
        confirmResend:
          type: boolean
          description: Must be true once `pdfSentAt` is set, or the request is refused
            with the code `resend_needs_confirmation`.
    Session:
      type: object
      properties:
        access:
          type: string
        refresh:
          type: string
        user:
          $ref: '#/components/schemas/User'
      required:
      - access
      - refresh
      - user
    StackFrameRequest:
      type: object
      properties:
        functionName:
          oneOf:
          - type: string
            maxLength: 100
            pattern: ^([A-Z][A-Za-z0-9_$]*\.)?[A-Za-z_$<?][A-Za-z0-9_$>]*$
          - type: string
            maxLength: 0
        fileName:
          oneOf:
          - type: string
            maxLength: 100
            pattern: ^(native|[A-Za-z0-9_.-]+\.(bundle|jsbundle|[jt]sx?))$
          - type: string
            maxLength: 0
        line:
          type: integer
          maximum: 2147483647
          minimum: 0
          nullable: true
        column:
          type: integer
          maximum: 2147483647
          minimum: 0
          nullable: true
      required:
      - column
      - fileName
      - functionName
      - line
    StarterCodes:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Code'
          description: The codes that this call added.
      required:
      - results
    StepChangeRequest:
      type: object
      description: Changes the fields that are present. `done` is short for the outcome
        `ok` or null.
      properties:
        stepId:
          type: string
          format: uuid
        done:
          type: boolean
        outcome:
          enum:
          - ok
          - not_ok
          - not_applicable
          - null
          type: string
          x-spec-enum-id: 1062c78b6909b949
          nullable: true
        note:
          type: string
          maxLength: 4000
      required:
      - stepId
    StepMeasurement:
      type: object
      properties:
        unit:
          type: string
          default: ''
          maxLength: 20
        lowerLimit:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,6})?$
          nullable: true
        upperLimit:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,6})?$
          nullable: true
      required:
      - lowerLimit
      - unit
      - upperLimit
    StepMeasurementRequest:
      type: object
      properties:
        unit:
          type: string
          default: ''
          maxLength: 20
        lowerLimit:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,6})?$
          nullable: true
        upperLimit:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,6})?$
          nullable: true
    StepResult:
      type: object
      properties:
        id:
          type: string
          format: uuid
        text:
          type: string
          maxLength: 500
        measurement:
          allOf:
          - $ref: '#/components/schemas/StepMeasurement'
          nullable: true
        previousReading:
          allOf:
          - $ref: '#/components/schemas/PreviousReading'
          nullable: true
        done:
          type: boolean
        outcome:
          enum:
          - ok
          - not_ok
          - not_applicable
          - null
          type: string
          x-spec-enum-id: 1062c78b6909b949
          nullable: true
        note:
          type: string
        markedBy:
          type: string
          format: uuid
          nullable: true
        markedAt:
          type: string
          format: date-time
          nullable: true
      required:
      - done
      - id
      - markedAt
      - markedBy
      - measurement
      - note
      - outcome
      - previousReading
      - text
    StepResultRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        text:
          type: string
          minLength: 1
          maxLength: 500
        measurement:
          allOf:
          - $ref: '#/components/schemas/StepMeasurementRequest'
          nullable: true
        previousReading:
          allOf:
          - $ref: '#/components/schemas/PreviousReadingRequest'
          nullable: true
        done:
          type: boolean
        outcome:
          enum:
          - ok
          - not_ok
          - not_applicable
          - null
          type: string
          x-spec-enum-id: 1062c78b6909b949
          nullable: true
        note:
          type: string
        markedBy:
          type: string
          format: uuid
          nullable: true
        markedAt:
          type: string
          format: date-time
          nullable: true
      required:
      - done
      - markedAt
      - markedBy
      - note
      - outcome
      - previousReading
      - text
    Tombstone:
      type: object
      properties:
        table:
          enum:
          - users
          - objects
          - changes
          - codes
          - recipients
          - printers
          - selections
          - plans
          - orders
          - events
          - resources
          - attachments
          - templates
          type: string
          x-spec-enum-id: 94340f1df041ed34
        id:
          type: string
          format: uuid
      required:
      - id
      - table
    UpdatedOrders:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/WorkOrder'
      required:
      - results
    User:
      type: object
      properties:
        id:
          type: string
          format: uuid
        version:
          type: integer
          readOnly: true
        orgId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        email:
          type: string
          format: email
          readOnly: true
          nullable: true
        displayName:
          type: string
          maxLength: 120
        role:
          enum:
          - admin
          - planner
          - technician
          type: string
          x-spec-enum-id: 437a463f341fdaa0
        active:
          type: boolean
          readOnly: true
        invitationPending:
          type: boolean
          readOnly: true
        menuConfig:
          type: array
          items:
            $ref: '#/components/schemas/MenuEntry'
          readOnly: true
      required:
      - active
      - displayName
      - email
      - id
      - invitationPending
      - menuConfig
      - orgId
      - role
      - version
    WorkOrder:
      type: object
      properties:
        id:
          type: string
          format: uuid
        version:
          type: integer
          readOnly: true
        number:
          type: integer
          readOnly: true
        objectId:
          type: string
          format: uuid
        planId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        title:
          type: string
          maxLength: 120
        description:
          type: string
          maxLength: 4000
        kind:
          enum:
          - inspection
          - maintenance
          type: string
          x-spec-enum-id: df048b31f23e65fd
        isCalibration:
          type: boolean
          readOnly: true
        dueDate:
          type: string
          format: date
        skippedCycleCount:
          type: integer
          readOnly: true
        assigneeId:
          type: string
          format: uuid
          nullable: true
        status:
          enum:
          - open
          - in_progress
          - done
          - cancelled
          type: string
          x-spec-enum-id: 17df5821913ba56e
          readOnly: true
          default: open
        stepResults:
          type: array
          items:
            $ref: '#/components/schemas/StepResult'
          readOnly: true
        hasFailedStep:
          type: boolean
          readOnly: true
        hasOutOfLimit:
          type: boolean
          readOnly: true
        causeCodeId:
          type: string
          format: uuid
          nullable: true
        faultCodeId:
          type: string
          format: uuid
          nullable: true
        feedbackCodeId:
          type: string
          format: uuid
          nullable: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        startedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        startedBy:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        completedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        completedBy:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        cancelledAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        cancelledBy:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        cancelNote:
          type: string
          readOnly: true
        receivedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        recipientGroupId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        emailStatus:
          enum:
          - none
          - pending
          - sent
          - failed
          type: string
          x-spec-enum-id: ce4478bd7fa886a6
          readOnly: true
        emailError:
          type: string
          readOnly: true
        pdfSentAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        printerId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        toPrint:
          type: boolean
          readOnly: true
      required:
      - assigneeId
      - cancelNote
      - cancelledAt
      - cancelledBy
      - causeCodeId
      - completedAt
      - completedBy
      - createdAt
      - description
      - dueDate
      - emailError
      - emailStatus
      - faultCodeId
      - feedbackCodeId
      - hasFailedStep
      - hasOutOfLimit
      - id
      - isCalibration
      - kind
      - number
      - objectId
      - pdfSentAt
      - planId
      - printerId
      - receivedAt
      - recipientGroupId
      - skippedCycleCount
      - startedAt
      - startedBy
      - status
      - stepResults
      - title
      - toPrint
      - version
    WorkOrderRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        objectId:
          type: string
          format: uuid
        title:
          type: string
          minLength: 1
          maxLength: 120
        description:
          type: string
          maxLength: 4000
        kind:
          enum:
          - inspection
          - maintenance
          type: string
          x-spec-enum-id: df048b31f23e65fd
        dueDate:
          type: string
          format: date
        assigneeId:
          type: string
          format: uuid
          nullable: true
        steps:
          type: array
          items:
            $ref: '#/components/schemas/PlanStepRequest'
          writeOnly: true
          description: The checklist of a new order. It cannot be changed later.
        causeCodeId:
          type: string
          format: uuid
          nullable: true
        faultCodeId:
          type: string
          format: uuid
          nullable: true
        feedbackCodeId:
          type: string
          format: uuid
          nullable: true
      required:
      - dueDate
      - objectId
      - title
  securitySchemes:
    jwtAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
