from rest_framework.renderers import JSONRenderer
from rest_framework.serializers import Serializer

from oriste.core.collections import COLLECTIONS
from oriste.core.renderers import OrjsonRenderer


def test_rows_render_as_they_do_with_the_default_serializer(demo_api, subtests):
    for collection in COLLECTIONS:
        with subtests.test(collection.name):
            serializer, instances = collection.serializer_class(), collection.queryset.model.objects.order_by("id")
            expected_json = JSONRenderer().render([Serializer.to_representation(serializer, row) for row in instances])

            assert instances
            for rows in [instances, collection.queryset.order_by("id")]:
                assert OrjsonRenderer().render([serializer.to_representation(row) for row in rows]) == expected_json
