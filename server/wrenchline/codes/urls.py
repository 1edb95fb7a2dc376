from wrenchline.codes.views import CodeViewSet
from wrenchline.core.routers import RecordRouter

router = RecordRouter()
router.register("codes", CodeViewSet)

urlpatterns = router.urls
