openapi: 3.0.3
info:
  title: Roomtone API
  version: 1.0.0
  description: >-
    JSON is camelCase, ids are UUIDs and instants are ISO 8601 with an offset. A list is `{ items,
    nextCursor }`. An error is RFC 9457 problem JSON with a stable `code`.
servers:
  - url: /
security:
  - bearerAuth: []
components:
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
    signedPath:
      type: apiKey
      in: query
      name: signature
      description: Identifies a user on a GET of one path for a few hours. Access is still checked.
  parameters:
    Id:
      $ref: common.yaml#/parameters/Id
    UserId:
      $ref: common.yaml#/parameters/UserId
    Cursor:
      $ref: common.yaml#/parameters/Cursor
    Limit:
      $ref: common.yaml#/parameters/Limit
    Query:
      $ref: common.yaml#/parameters/Query
    TimeZone:
      $ref: common.yaml#/parameters/TimeZone
    PostId:
      $ref: modules/posts.yaml#/parameters/PostId
    StudioOwnerId:
      $ref: modules/studios.yaml#/parameters/StudioOwnerId
  responses:
    NoContent:
      $ref: common.yaml#/responses/NoContent
    Problem:
      $ref: common.yaml#/responses/Problem
  schemas:
    Id:
      $ref: common.yaml#/schemas/Id
    ProcessingFailure:
      $ref: common.yaml#/schemas/ProcessingFailure
    Instant:
      $ref: common.yaml#/schemas/Instant
    Date:
      $ref: common.yaml#/schemas/Date
    TimeZone:
      $ref: common.yaml#/schemas/TimeZone
    Name:
      $ref: common.yaml#/schemas/Name
    Message:
      $ref: common.yaml#/schemas/Message
    Email:
      $ref: common.yaml#/schemas/Email
    Count:
      $ref: common.yaml#/schemas/Count
    NextCursor:
      $ref: common.yaml#/schemas/NextCursor
    Permission:
      $ref: common.yaml#/schemas/Permission
    Problem:
      $ref: common.yaml#/schemas/Problem
    UserSummary:
      $ref: common.yaml#/schemas/UserSummary
    AssistantStatus:
      $ref: modules/assistant.yaml#/schemas/AssistantStatus
    AssistantThread:
      $ref: modules/assistant.yaml#/schemas/AssistantThread
    AssistantRefinement:
      $ref: modules/assistant.yaml#/schemas/AssistantRefinement
    AssistantMessage:
      $ref: modules/assistant.yaml#/schemas/AssistantMessage
    AssistantMessageList:
      $ref: modules/assistant.yaml#/schemas/AssistantMessageList
    EmailCode:
      $ref: modules/auth.yaml#/schemas/EmailCode
    SignIn:
      $ref: modules/auth.yaml#/schemas/SignIn
    AuthToken:
      $ref: modules/auth.yaml#/schemas/AuthToken
    CalendarItem:
      $ref: modules/calendar.yaml#/schemas/CalendarItem
    ApplicationStatus:
      $ref: modules/camps.yaml#/schemas/ApplicationStatus
    Application:
      $ref: modules/camps.yaml#/schemas/Application
    OwnApplication:
      $ref: modules/camps.yaml#/schemas/OwnApplication
    CampTemplate:
      $ref: modules/camps.yaml#/schemas/CampTemplate
    FileComment:
      $ref: modules/fileComments.yaml#/schemas/FileComment
    FileKind:
      $ref: modules/files.yaml#/schemas/FileKind
    MediaType:
      $ref: modules/files.yaml#/schemas/MediaType
    FileUpload:
      $ref: modules/files.yaml#/schemas/FileUpload
    FileMedia:
      $ref: modules/files.yaml#/schemas/FileMedia
    File:
      $ref: modules/files.yaml#/schemas/File
    FileVersion:
      $ref: modules/files.yaml#/schemas/FileVersion
    ParentFolderId:
      $ref: modules/folders.yaml#/schemas/ParentFolderId
    Folder:
      $ref: modules/folders.yaml#/schemas/Folder
    Relationship:
      $ref: modules/follows.yaml#/schemas/Relationship
    CircleMember:
      $ref: modules/follows.yaml#/schemas/CircleMember
    ListedPerson:
      $ref: modules/follows.yaml#/schemas/ListedPerson
    PersonList:
      $ref: modules/follows.yaml#/schemas/PersonList
    SavedFontLook:
      $ref: modules/fontLooks.yaml#/schemas/SavedFontLook
    Home:
      $ref: modules/home.yaml#/schemas/Home
    LaunchBlockType:
      $ref: modules/launchPages.yaml#/schemas/LaunchBlockType
    LaunchBlockItem:
      $ref: modules/launchPages.yaml#/schemas/LaunchBlockItem
    LaunchBlocks:
      $ref: modules/launchPages.yaml#/schemas/LaunchBlocks
    RenderedLaunchBlock:
      $ref: modules/launchPages.yaml#/schemas/RenderedLaunchBlock
    LaunchPage:
      $ref: modules/launchPages.yaml#/schemas/LaunchPage
    LibraryItem:
      $ref: modules/library.yaml#/schemas/LibraryItem
    PurchasedFile:
      $ref: modules/library.yaml#/schemas/PurchasedFile
    DirectMessageStatus:
      $ref: modules/messages.yaml#/schemas/DirectMessageStatus
    DirectMessage:
      $ref: modules/messages.yaml#/schemas/DirectMessage
    ConversationSummary:
      $ref: modules/messages.yaml#/schemas/ConversationSummary
    Conversation:
      $ref: modules/messages.yaml#/schemas/Conversation
    MixSummary:
      $ref: modules/mixes.yaml#/schemas/MixSummary
    Mix:
      $ref: modules/mixes.yaml#/schemas/Mix
    MixFrames:
      $ref: modules/mixes.yaml#/schemas/MixFrames
    MixVolume:
      $ref: modules/mixes.yaml#/schemas/MixVolume
    MixContent:
      $ref: modules/mixes.yaml#/schemas/MixContent
    MixTrack:
      $ref: modules/mixes.yaml#/schemas/MixTrack
    MixClip:
      $ref: modules/mixes.yaml#/schemas/MixClip
    MixPlugins:
      $ref: modules/mixes.yaml#/schemas/MixPlugins
    Notification:
      $ref: modules/notifications.yaml#/schemas/Notification
    TicketQuantity:
      $ref: modules/orders.yaml#/schemas/TicketQuantity
    OrderStatus:
      $ref: modules/orders.yaml#/schemas/OrderStatus
    PaymentReference:
      $ref: modules/orders.yaml#/schemas/PaymentReference
    BankTransferDetails:
      $ref: modules/orders.yaml#/schemas/BankTransferDetails
    Order:
      $ref: modules/orders.yaml#/schemas/Order
    Sale:
      $ref: modules/orders.yaml#/schemas/Sale
    Pack:
      $ref: modules/orders.yaml#/schemas/Pack
    PageComment:
      $ref: modules/pageComments.yaml#/schemas/PageComment
    PageItemId:
      $ref: modules/pageContent.yaml#/schemas/PageItemId
    PageText:
      $ref: modules/pageContent.yaml#/schemas/PageText
    PageTitle:
      $ref: modules/pageContent.yaml#/schemas/PageTitle
    PageKind:
      $ref: modules/pageContent.yaml#/schemas/PageKind
    FontLook:
      $ref: modules/pageContent.yaml#/schemas/FontLook
    TextMarks:
      $ref: modules/pageContent.yaml#/schemas/TextMarks
    PageColumn:
      $ref: modules/pageContent.yaml#/schemas/PageColumn
    KanbanCard:
      $ref: modules/pageContent.yaml#/schemas/KanbanCard
    TableRow:
      $ref: modules/pageContent.yaml#/schemas/TableRow
    GraphPoint:
      $ref: modules/pageContent.yaml#/schemas/GraphPoint
    PageBlocks:
      $ref: modules/pageContent.yaml#/schemas/PageBlocks
    PageBlock:
      $ref: modules/pageContent.yaml#/schemas/PageBlock
    PageContent:
      $ref: modules/pageContent.yaml#/schemas/PageContent
    PageImport:
      $ref: modules/pageTransfers.yaml#/schemas/PageImport
    PageVersionNumber:
      $ref: modules/pageVersions.yaml#/schemas/PageVersionNumber
    PageVersionSummary:
      $ref: modules/pageVersions.yaml#/schemas/PageVersionSummary
    PageChangeStatus:
      $ref: modules/pageVersions.yaml#/schemas/PageChangeStatus
    PageBlockChange:
      $ref: modules/pageVersions.yaml#/schemas/PageBlockChange
    PageVersion:
      $ref: modules/pageVersions.yaml#/schemas/PageVersion
    FoldState:
      $ref: modules/pages.yaml#/schemas/FoldState
    PageSummary:
      $ref: modules/pages.yaml#/schemas/PageSummary
    Page:
      $ref: modules/pages.yaml#/schemas/Page
    PasskeyCredential:
      $ref: modules/passkeys.yaml#/schemas/PasskeyCredential
    Passkey:
      $ref: modules/passkeys.yaml#/schemas/Passkey
    PostOpening:
      $ref: modules/posts.yaml#/schemas/PostOpening
    Post:
      $ref: modules/posts.yaml#/schemas/Post
    PostComment:
      $ref: modules/posts.yaml#/schemas/PostComment
    ProductType:
      $ref: modules/products.yaml#/schemas/ProductType
    ProductStatus:
      $ref: modules/products.yaml#/schemas/ProductStatus
    Currency:
      $ref: modules/products.yaml#/schemas/Currency
    PriceMinor:
      $ref: modules/products.yaml#/schemas/PriceMinor
    SeatLimit:
      $ref: modules/products.yaml#/schemas/SeatLimit
    PaymentWindowDays:
      $ref: modules/products.yaml#/schemas/PaymentWindowDays
    CoverFileId:
      $ref: modules/products.yaml#/schemas/CoverFileId
    Product:
      $ref: modules/products.yaml#/schemas/Product
    ManagedProduct:
      $ref: modules/products.yaml#/schemas/ManagedProduct
    ProjectItemType:
      $ref: modules/projects.yaml#/schemas/ProjectItemType
    ProjectItemReference:
      $ref: modules/projects.yaml#/schemas/ProjectItemReference
    ProjectStage:
      $ref: modules/projects.yaml#/schemas/ProjectStage
    NextStep:
      $ref: modules/projects.yaml#/schemas/NextStep
    Project:
      $ref: modules/projects.yaml#/schemas/Project
    ProjectList:
      $ref: modules/projects.yaml#/schemas/ProjectList
    ReviewLink:
      $ref: modules/reviewLinks.yaml#/schemas/ReviewLink
    Room:
      $ref: modules/rooms.yaml#/schemas/Room
    RoomBooking:
      $ref: modules/rooms.yaml#/schemas/RoomBooking
    ItemType:
      $ref: modules/search.yaml#/schemas/ItemType
    ItemSummary:
      $ref: modules/search.yaml#/schemas/ItemSummary
    ItemSummaryList:
      $ref: modules/search.yaml#/schemas/ItemSummaryList
    SessionInvitee:
      $ref: modules/sessionMembers.yaml#/schemas/SessionInvitee
    SessionMember:
      $ref: modules/sessionMembers.yaml#/schemas/SessionMember
    SessionTemplateSummary:
      $ref: modules/sessionTemplates.yaml#/schemas/SessionTemplateSummary
    SessionTemplate:
      $ref: modules/sessionTemplates.yaml#/schemas/SessionTemplate
    SessionRole:
      $ref: modules/sessionTemplates.yaml#/schemas/SessionRole
    SessionStatus:
      $ref: modules/sessions.yaml#/schemas/SessionStatus
    SessionInstant:
      $ref: modules/sessions.yaml#/schemas/SessionInstant
    SessionRoomName:
      $ref: modules/sessions.yaml#/schemas/SessionRoomName
    Session:
      $ref: modules/sessions.yaml#/schemas/Session
    SessionPage:
      $ref: modules/sessions.yaml#/schemas/SessionPage
    ShareResourceType:
      $ref: modules/shares.yaml#/schemas/ShareResourceType
    SharePermission:
      $ref: modules/shares.yaml#/schemas/SharePermission
    Share:
      $ref: modules/shares.yaml#/schemas/Share
    StorageAllocation:
      $ref: modules/storage.yaml#/schemas/StorageAllocation
    StudioAccent:
      $ref: modules/studios.yaml#/schemas/StudioAccent
    StudioFont:
      $ref: modules/studios.yaml#/schemas/StudioFont
    StudioDraftVersion:
      $ref: modules/studios.yaml#/schemas/StudioDraftVersion
    StudioLink:
      $ref: modules/studios.yaml#/schemas/StudioLink
    StudioBlock:
      $ref: modules/studios.yaml#/schemas/StudioBlock
    StudioMedia:
      $ref: modules/studios.yaml#/schemas/StudioMedia
    StudioPage:
      $ref: modules/studios.yaml#/schemas/StudioPage
    StudioEdits:
      $ref: modules/studios.yaml#/schemas/StudioEdits
    StudioDraft:
      $ref: modules/studios.yaml#/schemas/StudioDraft
    Ticket:
      $ref: modules/tickets.yaml#/schemas/Ticket
    Account:
      $ref: modules/users.yaml#/schemas/Account
    WalletEntryType:
      $ref: modules/wallet.yaml#/schemas/WalletEntryType
    Wallet:
      $ref: modules/wallet.yaml#/schemas/Wallet
    WalletEntry:
      $ref: modules/wallet.yaml#/schemas/WalletEntry
    PayoutAccountState:
      $ref: modules/wallet.yaml#/schemas/PayoutAccountState
# `npm run generate:api` writes every $ref in this file.
paths:
  /me/export:
    $ref: modules/accounts.yaml#/paths/~1me~1export
  /me/deletion:
    $ref: modules/accounts.yaml#/paths/~1me~1deletion
  /assistant:
    $ref: modules/assistant.yaml#/paths/~1assistant
  /assistant/messages:
    $ref: modules/assistant.yaml#/paths/~1assistant~1messages
  /assistant/refinements:
    $ref: modules/assistant.yaml#/paths/~1assistant~1refinements
  /assistant/drafts:
    $ref: modules/assistant.yaml#/paths/~1assistant~1drafts
  /assistant/messages/{id}/undo:
    $ref: modules/assistant.yaml#/paths/~1assistant~1messages~1{id}~1undo
  /auth/code:
    $ref: modules/auth.yaml#/paths/~1auth~1code
  /auth/verify:
    $ref: modules/auth.yaml#/paths/~1auth~1verify
  /auth/sign-out:
    $ref: modules/auth.yaml#/paths/~1auth~1sign-out
  /auth/tokens:
    $ref: modules/auth.yaml#/paths/~1auth~1tokens
  /auth/tokens/{id}:
    $ref: modules/auth.yaml#/paths/~1auth~1tokens~1{id}
  /me/avatar:
    $ref: modules/avatars.yaml#/paths/~1me~1avatar
  /avatars/{id}:
    $ref: modules/avatars.yaml#/paths/~1avatars~1{id}
  /calendar:
    $ref: modules/calendar.yaml#/paths/~1calendar
  /calendar/feed:
    $ref: modules/calendar.yaml#/paths/~1calendar~1feed
  /products/{id}/applications:
    $ref: modules/camps.yaml#/paths/~1products~1{id}~1applications
  /applications:
    $ref: modules/camps.yaml#/paths/~1applications
  /applications/{id}:
    $ref: modules/camps.yaml#/paths/~1applications~1{id}
  /camp-templates:
    $ref: modules/camps.yaml#/paths/~1camp-templates
  /camp-templates/{id}:
    $ref: modules/camps.yaml#/paths/~1camp-templates~1{id}
  /events:
    $ref: modules/events.yaml#/paths/~1events
  /files/{id}/comments:
    $ref: modules/fileComments.yaml#/paths/~1files~1{id}~1comments
  /files/{id}/comments/{commentId}:
    $ref: modules/fileComments.yaml#/paths/~1files~1{id}~1comments~1{commentId}
  /files:
    $ref: modules/files.yaml#/paths/~1files
  /files/{id}:
    $ref: modules/files.yaml#/paths/~1files~1{id}
  /files/{id}/details:
    $ref: modules/files.yaml#/paths/~1files~1{id}~1details
  /files/{id}/copies:
    $ref: modules/files.yaml#/paths/~1files~1{id}~1copies
  /files/{id}/versions:
    $ref: modules/files.yaml#/paths/~1files~1{id}~1versions
  /files/{id}/versions/{versionId}:
    $ref: modules/files.yaml#/paths/~1files~1{id}~1versions~1{versionId}
  /files/{id}/versions/{versionId}/restore:
    $ref: modules/files.yaml#/paths/~1files~1{id}~1versions~1{versionId}~1restore
  /folders:
    $ref: modules/folders.yaml#/paths/~1folders
  /folders/{id}:
    $ref: modules/folders.yaml#/paths/~1folders~1{id}
  /circle:
    $ref: modules/follows.yaml#/paths/~1circle
  /circle/members:
    $ref: modules/follows.yaml#/paths/~1circle~1members
  /follows:
    $ref: modules/follows.yaml#/paths/~1follows
  /follows/{userId}:
    $ref: modules/follows.yaml#/paths/~1follows~1{userId}
  /followers/{userId}:
    $ref: modules/follows.yaml#/paths/~1followers~1{userId}
  /inner-circle/{userId}:
    $ref: modules/follows.yaml#/paths/~1inner-circle~1{userId}
  /font-looks:
    $ref: modules/fontLooks.yaml#/paths/~1font-looks
  /font-looks/{id}:
    $ref: modules/fontLooks.yaml#/paths/~1font-looks~1{id}
  /health:
    $ref: modules/health.yaml#/paths/~1health
  /home:
    $ref: modules/home.yaml#/paths/~1home
  /launch-pages/{handle}/{slug}:
    $ref: modules/launchPages.yaml#/paths/~1launch-pages~1{handle}~1{slug}
  /products/{id}/media/{fileId}:
    $ref: modules/launchPages.yaml#/paths/~1products~1{id}~1media~1{fileId}
  /library:
    $ref: modules/library.yaml#/paths/~1library
  /library/{id}:
    $ref: modules/library.yaml#/paths/~1library~1{id}
  /purchased-files/{id}:
    $ref: modules/library.yaml#/paths/~1purchased-files~1{id}
  /messages:
    $ref: modules/messages.yaml#/paths/~1messages
  /messages/counts:
    $ref: modules/messages.yaml#/paths/~1messages~1counts
  /conversations:
    $ref: modules/messages.yaml#/paths/~1conversations
  /conversations/{userId}:
    $ref: modules/messages.yaml#/paths/~1conversations~1{userId}
  /conversations/{userId}/messages:
    $ref: modules/messages.yaml#/paths/~1conversations~1{userId}~1messages
  /conversations/{userId}/read:
    $ref: modules/messages.yaml#/paths/~1conversations~1{userId}~1read
  /conversations/{userId}/approve:
    $ref: modules/messages.yaml#/paths/~1conversations~1{userId}~1approve
  /conversations/{userId}/decline:
    $ref: modules/messages.yaml#/paths/~1conversations~1{userId}~1decline
  /mixes:
    $ref: modules/mixes.yaml#/paths/~1mixes
  /mixes/{id}:
    $ref: modules/mixes.yaml#/paths/~1mixes~1{id}
  /notifications:
    $ref: modules/notifications.yaml#/paths/~1notifications
  /notifications/read:
    $ref: modules/notifications.yaml#/paths/~1notifications~1read
  /orders:
    $ref: modules/orders.yaml#/paths/~1orders
  /orders/restore:
    $ref: modules/orders.yaml#/paths/~1orders~1restore
  /orders/{id}:
    $ref: modules/orders.yaml#/paths/~1orders~1{id}
  /orders/{id}/confirm:
    $ref: modules/orders.yaml#/paths/~1orders~1{id}~1confirm
  /orders/{id}/cancel:
    $ref: modules/orders.yaml#/paths/~1orders~1{id}~1cancel
  /orders/{id}/refund:
    $ref: modules/orders.yaml#/paths/~1orders~1{id}~1refund
  /products/{id}/sales:
    $ref: modules/orders.yaml#/paths/~1products~1{id}~1sales
  /packs:
    $ref: modules/orders.yaml#/paths/~1packs
  /pages/{id}/comments:
    $ref: modules/pageComments.yaml#/paths/~1pages~1{id}~1comments
  /page-comments/{id}:
    $ref: modules/pageComments.yaml#/paths/~1page-comments~1{id}
  /pages/import:
    $ref: modules/pageTransfers.yaml#/paths/~1pages~1import
  /pages/import-from-drive:
    $ref: modules/pageTransfers.yaml#/paths/~1pages~1import-from-drive
  /pages/{id}/save-to-drive:
    $ref: modules/pageTransfers.yaml#/paths/~1pages~1{id}~1save-to-drive
  /pages/{id}/markdown:
    $ref: modules/pageTransfers.yaml#/paths/~1pages~1{id}~1markdown
  /pages/{id}/fountain:
    $ref: modules/pageTransfers.yaml#/paths/~1pages~1{id}~1fountain
  /pages/{id}/version-groups:
    $ref: modules/pageVersions.yaml#/paths/~1pages~1{id}~1version-groups
  /pages/{id}/versions:
    $ref: modules/pageVersions.yaml#/paths/~1pages~1{id}~1versions
  /pages/{id}/versions/{version}:
    $ref: modules/pageVersions.yaml#/paths/~1pages~1{id}~1versions~1{version}
  /pages/{id}/restore:
    $ref: modules/pageVersions.yaml#/paths/~1pages~1{id}~1restore
  /pages:
    $ref: modules/pages.yaml#/paths/~1pages
  /pages/{id}:
    $ref: modules/pages.yaml#/paths/~1pages~1{id}
  /pages/{id}/view:
    $ref: modules/pages.yaml#/paths/~1pages~1{id}~1view
  /pages/{id}/readers:
    $ref: modules/pages.yaml#/paths/~1pages~1{id}~1readers
  /auth/passkey/begin:
    $ref: modules/passkeys.yaml#/paths/~1auth~1passkey~1begin
  /auth/passkey/finish:
    $ref: modules/passkeys.yaml#/paths/~1auth~1passkey~1finish
  /auth/passkeys:
    $ref: modules/passkeys.yaml#/paths/~1auth~1passkeys
  /auth/passkeys/{id}:
    $ref: modules/passkeys.yaml#/paths/~1auth~1passkeys~1{id}
  /posts:
    $ref: modules/posts.yaml#/paths/~1posts
  /posts/{postId}:
    $ref: modules/posts.yaml#/paths/~1posts~1{postId}
  /posts/{postId}/media/{variant}:
    $ref: modules/posts.yaml#/paths/~1posts~1{postId}~1media~1{variant}
  /posts/{postId}/listeners:
    $ref: modules/posts.yaml#/paths/~1posts~1{postId}~1listeners
  /posts/{postId}/comments:
    $ref: modules/posts.yaml#/paths/~1posts~1{postId}~1comments
  /posts/{postId}/comments/{commentId}:
    $ref: modules/posts.yaml#/paths/~1posts~1{postId}~1comments~1{commentId}
  /products:
    $ref: modules/products.yaml#/paths/~1products
  /products/{id}:
    $ref: modules/products.yaml#/paths/~1products~1{id}
  /products/{id}/cancel:
    $ref: modules/products.yaml#/paths/~1products~1{id}~1cancel
  /products/{id}/announcements:
    $ref: modules/products.yaml#/paths/~1products~1{id}~1announcements
  /products/{id}/files:
    $ref: modules/products.yaml#/paths/~1products~1{id}~1files
  /products/{id}/files/{productFileId}:
    $ref: modules/products.yaml#/paths/~1products~1{id}~1files~1{productFileId}
  /projects:
    $ref: modules/projects.yaml#/paths/~1projects
  /projects/{id}:
    $ref: modules/projects.yaml#/paths/~1projects~1{id}
  /projects/{id}/items:
    $ref: modules/projects.yaml#/paths/~1projects~1{id}~1items
  /projects/{id}/items/{type}/{itemId}:
    $ref: modules/projects.yaml#/paths/~1projects~1{id}~1items~1{type}~1{itemId}
  /files/{id}/review-links:
    $ref: modules/reviewLinks.yaml#/paths/~1files~1{id}~1review-links
  /files/{id}/review-links/{linkId}:
    $ref: modules/reviewLinks.yaml#/paths/~1files~1{id}~1review-links~1{linkId}
  /rooms:
    $ref: modules/rooms.yaml#/paths/~1rooms
  /rooms/{id}:
    $ref: modules/rooms.yaml#/paths/~1rooms~1{id}
  /room-bookings:
    $ref: modules/rooms.yaml#/paths/~1room-bookings
  /blocked-users:
    $ref: modules/safety.yaml#/paths/~1blocked-users
  /blocked-users/{userId}:
    $ref: modules/safety.yaml#/paths/~1blocked-users~1{userId}
  /reports:
    $ref: modules/safety.yaml#/paths/~1reports
  /search:
    $ref: modules/search.yaml#/paths/~1search
  /sessions/{id}/members:
    $ref: modules/sessionMembers.yaml#/paths/~1sessions~1{id}~1members
  /sessions/{id}/members/{userId}:
    $ref: modules/sessionMembers.yaml#/paths/~1sessions~1{id}~1members~1{userId}
  /sessions/{id}/response:
    $ref: modules/sessionMembers.yaml#/paths/~1sessions~1{id}~1response
  /session-templates:
    $ref: modules/sessionTemplates.yaml#/paths/~1session-templates
  /session-roles:
    $ref: modules/sessionTemplates.yaml#/paths/~1session-roles
  /time:
    $ref: modules/sessions.yaml#/paths/~1time
  /sessions:
    $ref: modules/sessions.yaml#/paths/~1sessions
  /sessions/{id}:
    $ref: modules/sessions.yaml#/paths/~1sessions~1{id}
  /sessions/{id}/start:
    $ref: modules/sessions.yaml#/paths/~1sessions~1{id}~1start
  /sessions/{id}/extend:
    $ref: modules/sessions.yaml#/paths/~1sessions~1{id}~1extend
  /sessions/{id}/end:
    $ref: modules/sessions.yaml#/paths/~1sessions~1{id}~1end
  /sessions/{id}/cancel:
    $ref: modules/sessions.yaml#/paths/~1sessions~1{id}~1cancel
  /sessions/{id}/pages:
    $ref: modules/sessions.yaml#/paths/~1sessions~1{id}~1pages
  /sessions/{id}/pages/{pageId}:
    $ref: modules/sessions.yaml#/paths/~1sessions~1{id}~1pages~1{pageId}
  /shares:
    $ref: modules/shares.yaml#/paths/~1shares
  /shares/{id}:
    $ref: modules/shares.yaml#/paths/~1shares~1{id}
  /pages/{id}/leave:
    $ref: modules/shares.yaml#/paths/~1pages~1{id}~1leave
  /storage:
    $ref: modules/storage.yaml#/paths/~1storage
  /storage/allocations:
    $ref: modules/storage.yaml#/paths/~1storage~1allocations
  /storage/allocations/{id}/reclaim:
    $ref: modules/storage.yaml#/paths/~1storage~1allocations~1{id}~1reclaim
  /studio-pages/{handle}:
    $ref: modules/studios.yaml#/paths/~1studio-pages~1{handle}
  /studios/{ownerId}/media/{versionId}:
    $ref: modules/studios.yaml#/paths/~1studios~1{ownerId}~1media~1{versionId}
  /studios/{ownerId}/draft:
    $ref: modules/studios.yaml#/paths/~1studios~1{ownerId}~1draft
  /studios/{ownerId}/publish:
    $ref: modules/studios.yaml#/paths/~1studios~1{ownerId}~1publish
  /studios/{ownerId}/discard:
    $ref: modules/studios.yaml#/paths/~1studios~1{ownerId}~1discard
  /designed-studios:
    $ref: modules/studios.yaml#/paths/~1designed-studios
  /studios/{ownerId}/designers:
    $ref: modules/studios.yaml#/paths/~1studios~1{ownerId}~1designers
  /studios/{ownerId}/designers/{userId}:
    $ref: modules/studios.yaml#/paths/~1studios~1{ownerId}~1designers~1{userId}
  /products/{id}/tickets:
    $ref: modules/tickets.yaml#/paths/~1products~1{id}~1tickets
  /products/{id}/tickets/export:
    $ref: modules/tickets.yaml#/paths/~1products~1{id}~1tickets~1export
  /products/{id}/check-ins:
    $ref: modules/tickets.yaml#/paths/~1products~1{id}~1check-ins
  /products/{id}/check-ins/{ticketId}:
    $ref: modules/tickets.yaml#/paths/~1products~1{id}~1check-ins~1{ticketId}
  /me:
    $ref: modules/users.yaml#/paths/~1me
  /users:
    $ref: modules/users.yaml#/paths/~1users
  /wallet:
    $ref: modules/wallet.yaml#/paths/~1wallet
  /wallet/entries:
    $ref: modules/wallet.yaml#/paths/~1wallet~1entries
  /wallet/export:
    $ref: modules/wallet.yaml#/paths/~1wallet~1export
  /payouts:
    $ref: modules/wallet.yaml#/paths/~1payouts
  /payout-account:
    $ref: modules/wallet.yaml#/paths/~1payout-account
  /payout-account/verify:
    $ref: modules/wallet.yaml#/paths/~1payout-account~1verify
