from wrenchline.attachments.views import AttachmentViewSet
from wrenchline.core.routers import RecordRouter

router = RecordRouter()
router.register("attachments", AttachmentViewSet)

urlpatterns = router.urls
