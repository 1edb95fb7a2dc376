from wrenchline.core.routers import RecordRouter
from wrenchline.objects.views import ObjectViewSet

router = RecordRouter()
router.register("objects", ObjectViewSet)

urlpatterns = router.urls
